import type { getDocumentProxy } from 'unpdf';
import { createImportError } from '../importErrors';

const MAX_TEXT_PAGE_COUNT = 30;
const MAX_SCANNED_PAGE_COUNT = 4;
/** A scan often has a short text layer, such as the scanner app's name. */
const MIN_TEXT_LAYER_LENGTH = 60;
const RENDERED_EDGE_PIXELS = 2048;
/** Text this close to the top or bottom edge is a running header or footer. */
const MARGIN_FRACTION = 0.035;
/** Baseline distances, in font heights. */
const LINE_DISTANCE = 0.6;
const PARAGRAPH_DISTANCE = 1.8;

type PdfDocument = Awaited<ReturnType<typeof getDocumentProxy>>;

export type PdfContent = { pageCount: number } & (
  { pageTexts: string[] } | { pageImages: Uint8Array[] }
);

async function readPageText(document: PdfDocument, pageNumber: number): Promise<string> {
  const page = await document.getPage(pageNumber);
  const viewport = page.getViewport({ scale: 1 });
  let text = '';
  let previousBaseline = 0;
  for (const item of (await page.getTextContent()).items) {
    if (!('str' in item)) continue;
    if (item.str.trim()) {
      const [, baseline = 0] = viewport.convertToViewportPoint(
        item.transform[4],
        item.transform[5],
      );
      if (Math.min(baseline, viewport.height - baseline) < MARGIN_FRACTION * viewport.height)
        continue;
      const distance = Math.abs(baseline - previousBaseline) / item.height;
      if (distance > LINE_DISTANCE) text += distance > PARAGRAPH_DISTANCE ? '\n\n' : '\n';
      previousBaseline = baseline;
    }
    text += item.str;
  }
  return text.trim();
}

async function renderPage(document: PdfDocument, pageNumber: number): Promise<Uint8Array> {
  const { createCanvas } = await import('@napi-rs/canvas');
  const page = await document.getPage(pageNumber);
  const { width, height } = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({ scale: RENDERED_EDGE_PIXELS / Math.max(width, height) });
  const canvas = createCanvas(Math.ceil(viewport.width), Math.ceil(viewport.height));
  await page.render({ canvas: canvas as unknown as HTMLCanvasElement, viewport }).promise;
  page.cleanup();
  return canvas.encode('jpeg', 92);
}

/** Opens `bytes` and applies `readPage` to its first `maxPageCount` pages, one at a time. */
async function readPages<Result>(
  bytes: Uint8Array,
  maxPageCount: number,
  readPage: (document: PdfDocument, pageNumber: number) => Promise<Result>,
  options?: Parameters<typeof getDocumentProxy>[1],
): Promise<{ pageCount: number; results: Result[] }> {
  const unpdf = await import('unpdf');
  let document: PdfDocument | undefined;
  try {
    // PDF.js detaches the buffer that it receives.
    document = await unpdf.getDocumentProxy(new Uint8Array(bytes), { verbosity: 0, ...options });
    const results = [];
    for (
      let pageNumber = 1;
      pageNumber <= Math.min(document.numPages, maxPageCount);
      pageNumber += 1
    ) {
      results.push(await readPage(document, pageNumber));
    }
    return { pageCount: document.numPages, results };
  } catch (error) {
    const isEncrypted = (error as Error).name === 'PasswordException';
    throw createImportError(isEncrypted ? 'pdf_encrypted' : 'pdf_unreadable', String(error));
  } finally {
    await document?.destroy();
  }
}

/** Returns the text layer, or page images for OCR when the document has none. */
export async function readPdf(bytes: Uint8Array): Promise<PdfContent> {
  const { pageCount, results: pageTexts } = await readPages(
    bytes,
    MAX_TEXT_PAGE_COUNT,
    readPageText,
  );
  if (pageTexts.some((text) => text.length >= MIN_TEXT_LAYER_LENGTH))
    return { pageCount, pageTexts };
  const { createIsomorphicCanvasFactory } = await import('unpdf');
  const { results: pageImages } = await readPages(bytes, MAX_SCANNED_PAGE_COUNT, renderPage, {
    CanvasFactory: await createIsomorphicCanvasFactory(() => import('@napi-rs/canvas')),
  });
  return { pageCount, pageImages };
}
