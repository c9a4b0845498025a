import { buffer } from "node:stream/consumers";

import type { Locator } from "@playwright/test";
// Later releases of unpdf need Node 22 to extract images.
import { extractImages, extractText, getDocumentProxy } from "unpdf";

import type { ImageSize } from "../../src/core/services/media-services";

interface PdfContent {
  readonly pageCount: number;
  readonly text: string;
  /** The pixel size of each drawn bitmap, in page order. */
  readonly images: readonly ImageSize[];
}

/** Downloads the file that the preview's mail composer or share sheet shows. */
export async function downloadAttachment(dialog: Locator): Promise<Buffer> {
  const [download] = await Promise.all([
    dialog.page().waitForEvent("download"),
    dialog.getByRole("link").click(),
  ]);
  return buffer(await download.createReadStream());
}

export async function readPdf(bytes: Buffer): Promise<PdfContent> {
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const { totalPages, text } = await extractText(pdf);
  const images: ImageSize[] = [];
  for (let pageNumber = 1; pageNumber <= totalPages; pageNumber++) {
    const pageImages = await extractImages(pdf, pageNumber);
    images.push(...pageImages.map(({ width, height }) => ({ width, height })));
  }
  await pdf.loadingTask.destroy();
  return { pageCount: totalPages, text: text.join("\n"), images };
}
