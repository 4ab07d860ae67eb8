import { createRequire } from 'node:module';
import {
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacket,
  EncodedVideoPacketSource,
  Output,
  WebMOutputFormat,
} from 'mediabunny';
import { PDFDocument } from 'pdf-lib';
import sharp from 'sharp';

const FONT_PATH = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
);
const VIDEO_SIZE = { width: 320, height: 180 };
const WEBP_HEADER_BYTE_COUNT = 20;
const SILENT_OPUS_PACKET = Uint8Array.of(0xf8, 0xff, 0xfe);
const OPUS_PACKET_SECONDS = 0.02;
/** Version 1, one channel, no pre-skip, 48 kHz, no gain, mapping family 0. */
const OPUS_HEADER = Buffer.from('OpusHead\x01\x01\0\0\x80\xbb\0\0\0\0\0', 'latin1');

/** A JPEG of `text` printed on a page. */
export function createTextPhoto(text: string): Promise<Buffer> {
  return sharp({
    text: {
      text,
      font: 'Inter 12',
      fontfile: FONT_PATH,
      width: 1000,
      dpi: 200,
      spacing: 12,
      rgba: true,
    },
  })
    .extend({ top: 100, bottom: 100, left: 100, right: 100, background: 'ivory' })
    .flatten({ background: 'ivory' })
    .jpeg()
    .toBuffer();
}

/** A PDF with one page per entry: Latin text as a text layer, or a JPEG as a scan. */
export async function createPdf(pages: readonly (string | Uint8Array)[]): Promise<Buffer> {
  const document = await PDFDocument.create();
  for (const content of pages) {
    const page = document.addPage();
    if (typeof content === 'string') {
      page.drawText(content, { x: 60, y: 780, size: 12, lineHeight: 16, maxWidth: 320 });
    } else {
      const image = await document.embedJpg(Uint8Array.from(content));
      page.drawImage(image, image.scaleToFit(page.getWidth(), page.getHeight()));
    }
  }
  return Buffer.from(await document.save());
}

/** A playable WebM of one color, whose sound track is one second of silence. */
export async function createVideo(durationSeconds: number): Promise<Buffer> {
  // A lossy WebP file is a VP8 key frame after a fixed header.
  const webp = await sharp({ create: { ...VIDEO_SIZE, channels: 3, background: 'tomato' } })
    .webp()
    .toBuffer();
  const output = new Output({ format: new WebMOutputFormat(), target: new BufferTarget() });
  const videoSource = new EncodedVideoPacketSource('vp8');
  const audioSource = new EncodedAudioPacketSource('opus');
  output.addVideoTrack(videoSource);
  output.addAudioTrack(audioSource);
  await output.start();
  for (let index = 0; index < durationSeconds; index += 1) {
    await videoSource.add(
      new EncodedPacket(webp.subarray(WEBP_HEADER_BYTE_COUNT), 'key', index, 1),
      {
        decoderConfig: {
          codec: 'vp8',
          codedWidth: VIDEO_SIZE.width,
          codedHeight: VIDEO_SIZE.height,
        },
      },
    );
  }
  for (let timestamp = 0; timestamp < 1; timestamp += OPUS_PACKET_SECONDS) {
    await audioSource.add(
      new EncodedPacket(SILENT_OPUS_PACKET, 'key', timestamp, OPUS_PACKET_SECONDS),
      {
        decoderConfig: {
          codec: 'opus',
          numberOfChannels: 1,
          sampleRate: 48_000,
          description: OPUS_HEADER,
        },
      },
    );
  }
  await output.finalize();
  return Buffer.from(output.target.buffer ?? new ArrayBuffer(0));
}
