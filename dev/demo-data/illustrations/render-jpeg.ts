import { createHash, randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, readFile, rename } from "node:fs/promises";
import path from "node:path";

import sharp from "sharp";

import { ARTIFACTS_DIRECTORY } from "../../runner/paths";

const CACHE_DIRECTORY = path.join(ARTIFACTS_DIRECTORY, "demo-images");

/** Caches on disk, because rendering takes most of the time of a seed. */
export async function renderJpeg(svg: string): Promise<Buffer> {
  const hash = createHash("sha256").update(svg).digest("hex");
  const cachePath = path.join(CACHE_DIRECTORY, `${hash}.jpg`);
  if (!existsSync(cachePath)) {
    // The rename keeps a parallel seed from reading a partial file.
    const temporaryPath = `${cachePath}.${randomUUID()}`;
    await mkdir(CACHE_DIRECTORY, { recursive: true });
    await sharp(Buffer.from(svg)).jpeg({ quality: 88 }).toFile(temporaryPath);
    await rename(temporaryPath, cachePath);
  }
  return readFile(cachePath);
}
