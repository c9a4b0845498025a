import { expect } from "@playwright/test";
import sharp from "sharp";

import { test } from "../dev/playwright/fixtures";
import { launchWithImages } from "../dev/playwright/open-images";
import { createImageClient } from "../dev/playwright/server-images";

const LETTER_R = ["###.", "#..#", "#..#", "###.", "#.#.", "#..#"];
const CELL_SIZE_PX = 80;
const GPS_MARKER = "aplomb-test-datum";

type Cells = readonly string[];

function mirrorCells(rows: Cells) {
  return rows.map((row) => [...row].reverse().join(""));
}

function flipCells(rows: Cells) {
  return [...rows].reverse();
}

function transposeCells(rows: Cells) {
  return [...(rows[0] ?? "")].map((_, x) => rows.map((row) => row[x]).join(""));
}

/** What a camera stores for the EXIF orientations 1 to 8. */
const STORED_CELLS = [
  LETTER_R,
  mirrorCells(LETTER_R),
  flipCells(mirrorCells(LETTER_R)),
  flipCells(LETTER_R),
  transposeCells(LETTER_R),
  flipCells(transposeCells(LETTER_R)),
  flipCells(mirrorCells(transposeCells(LETTER_R))),
  mirrorCells(transposeCells(LETTER_R)),
];

function encodePhoto(rows: Cells, orientation: number) {
  const pixels = [...rows.join("")].map((cell) => (cell === "#" ? 0 : 255));
  const height = rows.length;
  const width = pixels.length / height;
  return sharp(Buffer.from(pixels), { raw: { width, height, channels: 1 } })
    .resize({ width: width * CELL_SIZE_PX, kernel: "nearest" })
    .withMetadata({ orientation })
    .withExifMerge({
      IFD3: {
        GPSLatitudeRef: "N",
        GPSLatitude: "43/1 46/1 0/1",
        GPSLongitudeRef: "E",
        GPSLongitude: "11/1 15/1 0/1",
        GPSMapDatum: GPS_MARKER,
      },
    })
    .jpeg()
    .toBuffer();
}

/** Reads the pixels as stored, without applying an orientation. */
async function decodePhoto(jpeg: Buffer) {
  const { width, exif, xmp, iptc } = await sharp(jpeg).metadata();
  const columnCount = width / CELL_SIZE_PX;
  const pixels = await sharp(jpeg)
    .resize({ width: columnCount })
    .extractChannel("green")
    .raw()
    .toBuffer();
  const cells = [...pixels].map((value) => (value < 128 ? "#" : ".")).join("");
  return {
    rows: cells.match(new RegExp(`.{${columnCount}}`, "g")),
    hasMetadata: Boolean(exif ?? xmp ?? iptc),
    hasPosition: jpeg.includes(GPS_MARKER),
  };
}

test("a letter R in each EXIF orientation reaches the server upright and without metadata", async ({
  page,
}) => {
  const photos = await Promise.all(
    STORED_CELLS.map((rows, index) => encodePhoto(rows, index + 1)),
  );
  expect(await Promise.all(photos.map(decodePhoto))).toEqual(
    STORED_CELLS.map((rows) => ({
      rows,
      hasMetadata: true,
      hasPosition: true,
    })),
  );

  const client = createImageClient(await launchWithImages(page, photos));

  await expect.poll(client.fetchIds).toHaveLength(8);
  for (const id of await client.fetchIds()) {
    expect(await decodePhoto(await client.fetchJpeg(id))).toEqual({
      rows: LETTER_R,
      hasMetadata: false,
      hasPosition: false,
    });
  }
});
