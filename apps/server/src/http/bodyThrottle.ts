import { setTimeout } from 'node:timers/promises';

const BYTES_PER_MS = 50_000;

/** Limits the request bodies that share it to 50 MB/s, so that reading them leaves the event loop free. */
export class BodyThrottle {
  private resumeTimeMs = 0;

  /** Resolves when the next chunk may be read. */
  async chargeChunk(chunk: Uint8Array): Promise<void> {
    const timeMs = performance.now();
    this.resumeTimeMs = Math.max(this.resumeTimeMs, timeMs) + chunk.length / BYTES_PER_MS;
    if (this.resumeTimeMs - timeMs >= 1) await setTimeout(this.resumeTimeMs - timeMs);
  }
}
