import { request, type ClientRequest } from 'node:http';

/** Sends the first bytes of an upload and never the rest. */
export function startStalledUpload(serverUrl: string, token: string): ClientRequest {
  const upload = request(`${serverUrl}/media`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'multipart/form-data; boundary=x',
    },
  });
  upload.on('error', () => undefined);
  upload.write(
    `--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n${'a'.repeat(1000)}`,
  );
  return upload;
}
