import { getMediaEndpoint } from '@tarelka/core/platform/media/endpoints';
import { createSampleEntry } from '@tarelka/dev-fakes/sampleRecords/diary';
import { createSamplePhoto } from '@tarelka/dev-server/samplePhoto';
import { startTestServer } from '@tarelka/dev-server/testServer';
import { afterAll, expect, test, vi } from 'vitest';
import { startTestSession } from '../../../../test/startTestSession';
import { findMediaStatus } from '../../../repositories/platform/media/mediaRepository';
import { logEntries } from '../../diary/entries/diaryStore';
import { useToastStore } from '../common/toastStore';
import { stageMedia, stagePhoto, startMediaUploads } from './mediaActions';

const POLL_OPTIONS = { timeout: 15_000 };

const server = await startTestServer({ environment: { LOG_LEVEL: 'silent' } });
const user = await server.createUser();
const { session, stopSession } = await startTestSession(server, user);
const photoUri = `data:image/jpeg;base64,${(await createSamplePhoto(64)).toString('base64')}`;
startMediaUploads(session);

afterAll(async () => {
  await stopSession();
  await server.close();
});

function getStatus(id: string) {
  return findMediaStatus(session.records.database, id);
}

test('a photo stays staged when its entry fails to save', async () => {
  const photoMediaId = await stagePhoto(photoUri);
  await expect(
    logEntries([createSampleEntry({ photoMediaId, date: 'invalid' })]),
  ).rejects.toMatchObject({ code: 'invalid_record' });
  expect(await getStatus(photoMediaId)).toBe('staged');
});

test('an upload is retried after a server failure', async () => {
  const writeFile = vi
    .spyOn(server.context.mediaStore, 'writeFile')
    .mockRejectedValueOnce(new Error('ENOSPC'));
  const photoMediaId = await stagePhoto(photoUri);
  await logEntries([createSampleEntry({ photoMediaId })]);
  await expect.poll(() => getStatus(photoMediaId), POLL_OPTIONS).toBe('uploaded');
  expect(writeFile).toHaveBeenCalledTimes(2);
  expect(await user.callEndpoint(getMediaEndpoint, { params: { id: photoMediaId } })).toMatchObject(
    { kind: 'image' },
  );
});

test('a refused file is reported and does not block the next one', async () => {
  const mediaIds = [await stagePhoto('data:image/jpeg,corrupt'), await stagePhoto(photoUri)];
  await logEntries(mediaIds.map((photoMediaId) => createSampleEntry({ photoMediaId })));
  await expect
    .poll(() => Promise.all(mediaIds.map(getStatus)), POLL_OPTIONS)
    .toEqual(['rejected', 'uploaded']);
  expect(useToastStore.getState().toast?.message).toContain('damaged');
});

test.each([
  [{ kind: 'pdf', byteCount: 21 * 1024 * 1024 }, 'pdf_too_large'],
  [{ kind: 'video', durationSeconds: 181 }, 'video_too_long'],
] as const)('%o is refused before upload', async (properties, code) => {
  await expect(stageMedia({ uri: photoUri, ...properties })).rejects.toMatchObject({ code });
});
