import type { Attachment } from '@tarelka/core/account/ai/aiService';
import type { ServerContext } from '../../../serverModule';
import { readMediaBytes } from '../../platform/media/service';
import type { MediaRow } from '../../platform/media/tables';

/** Below the 25 MB that transcription servers accept by default. */
const MAX_AUDIO_BYTES = 20 * 1024 * 1024;
/** Three minutes of AAC or Opus have about 9,000 packets. */
const MAX_PACKET_COUNT = 40_000;

/** Copies the sound track of `video` into a file of its own, without decoding it. */
export async function extractAudioTrack(
  context: ServerContext,
  video: MediaRow,
): Promise<Attachment | undefined> {
  const mediabunny = await import('mediabunny');
  const input = new mediabunny.Input({
    formats: [mediabunny.MP4, mediabunny.QTFF, mediabunny.WEBM],
    source: new mediabunny.CustomSource({
      getSize: () => video.byteCount,
      read: async (start, end) => readMediaBytes(context, video, { start, end: end - 1 }),
      prefetchProfile: 'fileSystem',
    }),
  });
  try {
    const track = await input.getPrimaryAudioTrack();
    const [codec, decoderConfig] = await Promise.all([
      track?.getCodec(),
      track?.getDecoderConfig(),
    ]);
    if (!track || !codec || !decoderConfig) return undefined;
    const container = [
      { mimeType: 'audio/webm', format: new mediabunny.WebMOutputFormat() },
      { mimeType: 'audio/wav', format: new mediabunny.WavOutputFormat() },
      { mimeType: 'audio/m4a', format: new mediabunny.Mp4OutputFormat() },
    ].find(({ format }) => format.getSupportedAudioCodecs().includes(codec));
    if (!container) return undefined;

    const target = new mediabunny.BufferTarget();
    const output = new mediabunny.Output({ format: container.format, target });
    const source = new mediabunny.EncodedAudioPacketSource(codec);
    output.addAudioTrack(source);
    await output.start();
    // Encoder delay gives the first AAC packets negative timestamps, which an output refuses.
    const firstTimestamp = await track.getFirstTimestamp();
    let [byteCount, packetCount] = [0, 0];
    for await (const packet of new mediabunny.EncodedPacketSink(track).packets()) {
      byteCount += packet.byteLength;
      packetCount += 1;
      if (byteCount > MAX_AUDIO_BYTES || packetCount > MAX_PACKET_COUNT) break;
      await source.add(packet.clone({ timestamp: packet.timestamp - firstTimestamp }), {
        decoderConfig,
      });
    }
    await output.finalize();
    return target.buffer
      ? { mimeType: container.mimeType, bytes: new Uint8Array(target.buffer) }
      : undefined;
  } finally {
    input.dispose();
  }
}
