import { LEGAL_DOCUMENTS } from '@tarelka/core/account/legal/documents';
import { startTestServer } from '@tarelka/dev-server/testServer';
import { afterAll, expect, test } from 'vitest';

const server = await startTestServer({
  environment: { OPERATOR_NAME: 'Salt & Co', CONTACT_EMAIL: 'help@tarelka.test' },
});
afterAll(() => server.close());

test.each(Object.entries(LEGAL_DOCUMENTS))(
  'the %s page is public, translated in full and names the operator',
  async (name, { en, ru }) => {
    const countParagraphs = ({ sections }) => sections.map(({ paragraphs }) => paragraphs.length);
    expect(countParagraphs(ru)).toEqual(countParagraphs(en));
    const headers = { 'accept-language': 'ru-RU' };
    expect((await server.fastify.inject({ url: `/legal/${name}`, headers })).body).toContain(
      ru.introduction,
    );
    const { body } = await server.fastify.inject({ url: `/legal/${name}?language=en`, headers });
    expect(body).toContain(en.introduction);
    expect(body).toMatch(/Salt &#38; Co[^]*href="mailto:help@tarelka\.test"/);
  },
);
