import { readLabelEndpoint } from '@tarelka/core/food/labels/endpoints';
import { renderPhoto } from '@tarelka/dev-fakes/labels/renderPhoto';
import { LABEL_LAYOUTS, SAMPLE_FOOD } from '@tarelka/dev-fakes/labels/sampleLabels';
import { uploadSamplePhoto } from '@tarelka/dev-server/sampleCommunity';
import { startTestServer } from '@tarelka/dev-server/testServer';
import { afterAll, expect, test } from 'vitest';
import { saveImage } from '../../platform/media/service';

const server = await startTestServer();
const user = await server.createUser({ aiConsent: false });
afterAll(() => server.close());

test.each([
  ['european', 96],
  ['russianSentence', -7],
] as const)(
  'a %s label turned by %i degrees is read without Premium or AI consent',

  async (layout, rotationDegrees) => {
    const { blocks, expected } = LABEL_LAYOUTS[layout](SAMPLE_FOOD);
    const mediaId = await saveImage(
      server.context,
      user.id,
      await renderPhoto(blocks, { rotationDegrees }),
    );
    const { reading } = await user.callEndpoint(readLabelEndpoint, { body: { mediaId } });
    expect(reading).toMatchObject({ basis: 'per100g', amounts: expected, doubtfulFields: [] });
  },
);

test('a photo without a label has no reading', async () => {
  const mediaId = await uploadSamplePhoto(server.context, user);
  expect(await user.callEndpoint(readLabelEndpoint, { body: { mediaId } })).toEqual({
    reading: null,
  });
});
