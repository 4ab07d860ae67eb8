import {
  BufferTarget,
  EncodedPacket,
  EncodedVideoPacketSource,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';

const FRAME_RATE = 30;
const FRAME_COUNT = 60 * FRAME_RATE;

/** A one-minute MP4 of about `byteCount` bytes, whose frames are never decoded. */
export async function createSampleVideo(byteCount: number): Promise<Uint8Array> {
  const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() });
  const source = new EncodedVideoPacketSource('vp8');
  output.addVideoTrack(source, { frameRate: FRAME_RATE });
  await output.start();
  const frame = new Uint8Array(Math.ceil(byteCount / FRAME_COUNT));
  for (let index = 0; index < FRAME_COUNT; index++)
    await source.add(new EncodedPacket(frame, 'key', index / FRAME_RATE, 1 / FRAME_RATE), {
      decoderConfig: { codec: 'vp8', codedWidth: 16, codedHeight: 16 },
    });
  await output.finalize();
  return new Uint8Array(output.target.buffer ?? []);
}
