import { randomUUID } from 'node:crypto';
import { open, unlink, type FileHandle } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Readable } from 'node:stream';

const CHUNK_BYTE_COUNT = 256 * 1024;

/** A file without a directory entry, which the system frees even when the process is killed. */
export class TemporaryFile {
  byteCount = 0;

  private constructor(private readonly handle: FileHandle) {}

  static async create(): Promise<TemporaryFile> {
    const filePath = path.join(tmpdir(), `tarelka-upload-${randomUUID()}`);
    const handle = await open(filePath, 'wx+', 0o600);
    await unlink(filePath);
    return new TemporaryFile(handle);
  }

  /** Overwrites from `offset`, or appends. */
  async writeBytes(bytes: Uint8Array, offset = this.byteCount): Promise<void> {
    for (let index = 0; index < bytes.length;)
      index += (await this.handle.write(bytes, index, undefined, offset + index)).bytesWritten;
    this.byteCount = Math.max(this.byteCount, offset + bytes.length);
  }

  /** `end` is exclusive. */
  async writeZeros(start: number, end: number): Promise<void> {
    const lastOffset = Math.min(end, this.byteCount);
    for (let offset = start; offset < lastOffset; offset += CHUNK_BYTE_COUNT)
      await this.writeBytes(Buffer.alloc(Math.min(CHUNK_BYTE_COUNT, lastOffset - offset)), offset);
  }

  /** `end` is exclusive; the result is shorter at the end of the file. */
  async readBytes(start: number, end: number): Promise<Buffer> {
    const buffer = Buffer.allocUnsafeSlow(Math.max(0, Math.min(end, this.byteCount) - start));
    const { bytesRead } = await this.handle.read({ buffer, position: start });
    return buffer.subarray(0, bytesRead);
  }

  openStream(): Readable {
    return Readable.from(this.readChunks(), { objectMode: false });
  }

  close(): Promise<void> {
    return this.handle.close();
  }

  private async *readChunks(): AsyncGenerator<Buffer> {
    for (let offset = 0; offset < this.byteCount; offset += CHUNK_BYTE_COUNT)
      yield await this.readBytes(offset, offset + CHUNK_BYTE_COUNT);
  }
}
