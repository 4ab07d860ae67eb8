import { createHash } from 'node:crypto';
import { appendFileSync, existsSync, statSync, writeFileSync } from 'node:fs';
import { mkdir, readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';

/** Consecutive requests that may add no bytes before a download fails. */
const MAX_STALLED_ATTEMPT_COUNT = 3;

export interface RemoteFile {
  url: string;
  /** Differs whenever the content at `url` does. */
  version: string;
}

type DownloadProgressListener = (byteCount: number, totalByteCount: number | null) => void;

function getFileSize(filePath: string): number {
  return statSync(filePath, { throwIfNoEntry: false })?.size ?? 0;
}

/** Requests the data publishers' files, or the same paths under `mirrorUrl`. */
export class PublisherClient {
  constructor(
    private readonly userAgent: string,
    private readonly mirrorUrl: string | undefined,
  ) {}

  async sendRequest(
    url: string,
    { method = 'GET', headers = {} }: { method?: string; headers?: Record<string, string> } = {},
  ): Promise<Response> {
    const { pathname, search } = new URL(url);
    const address = this.mirrorUrl ? this.mirrorUrl.replace(/\/$/, '') + pathname + search : url;
    const response = await fetch(address, {
      method,
      // Byte offsets refer to the file only when it has no content encoding.
      headers: { 'user-agent': this.userAgent, 'accept-encoding': 'identity', ...headers },
    }).catch((error: Error) => {
      throw new Error(`${method} ${address} failed: ${String(error.cause ?? error)}`);
    });
    if (response.ok || (headers.range && response.status === 416)) return response;
    await response.body?.cancel();
    throw new Error(`${method} ${address} returned status ${response.status}`);
  }

  private async appendRemainingBytes(
    url: string,
    partialPath: string,
    onProgress: DownloadProgressListener,
  ): Promise<void> {
    const offset = getFileSize(partialPath);
    const response = await this.sendRequest(url, {
      headers: offset > 0 ? { range: `bytes=${offset}-` } : {},
    });
    // Status 416 means that the partial file already has every byte.
    if (response.status === 416) return response.body?.cancel();
    const isResumed = response.status === 206;
    let byteCount = isResumed ? offset : 0;
    const contentLength = response.headers.get('content-length');
    const totalByteCount = contentLength ? byteCount + Number(contentLength) : null;
    if (!isResumed) writeFileSync(partialPath, '');
    try {
      for await (const chunk of response.body ?? []) {
        // A write stream would discard its buffered bytes when the connection fails.
        appendFileSync(partialPath, chunk);
        onProgress((byteCount += chunk.length), totalByteCount);
      }
    } catch (error) {
      throw new Error(
        `The download stopped at byte ${byteCount}: ${String((error as Error).cause ?? error)}`,
      );
    }
  }

  /**
   * Downloads `file` into `directory` and returns its path. It continues a partial download of
   * the same version and deletes the downloads of other versions in `directory`.
   */
  async downloadFile(
    file: RemoteFile,
    directory: string,
    onProgress: DownloadProgressListener,
  ): Promise<string> {
    const versionHash = createHash('sha256').update(file.version).digest('hex').slice(0, 8);
    const fileName = `${versionHash}-${path.posix.basename(new URL(file.url).pathname)}`;
    const filePath = path.join(directory, fileName);
    const partialPath = `${filePath}.partial`;
    await mkdir(directory, { recursive: true });
    for (const name of await readdir(directory)) {
      if (/^[\da-f]{8}-/.test(name) && !name.startsWith(fileName))
        await rm(path.join(directory, name));
    }

    let maxByteCount = getFileSize(partialPath);
    for (let stalledCount = 0; !existsSync(filePath);) {
      try {
        await this.appendRemainingBytes(file.url, partialPath, onProgress);
        await rename(partialPath, filePath);
      } catch (error) {
        const byteCount = getFileSize(partialPath);
        stalledCount = byteCount > maxByteCount ? 0 : stalledCount + 1;
        maxByteCount = Math.max(maxByteCount, byteCount);
        if (stalledCount === MAX_STALLED_ATTEMPT_COUNT) throw error;
      }
    }
    return filePath;
  }
}
