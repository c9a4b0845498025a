import { imageSize } from "image-size";

import type { ImageSize } from "../../src/core/services/media-services";

const START_OF_IMAGE = Buffer.from([0xff, 0xd8]);
const END_OF_IMAGE = Buffer.from([0xff, 0xd9]);
const MARKERS = {
  comment: 0xfe,
  quantizationTable: 0xdb,
  baselineFrame: 0xc0,
  huffmanTable: 0xc4,
  scan: 0xda,
};
/** Sixteen code counts, then the only symbol: the 1-bit code `0` means symbol 0. */
const SINGLE_CODE_TABLE = [1, ...Buffer.alloc(15), 0];
const BITS_PER_BLOCK = 2;

function encodeUint16(value: number): number[] {
  return [value >> 8, value & 0xff];
}

function encodeSegment(marker: number, payload: readonly number[]): Buffer {
  const length = encodeUint16(payload.length + 2);
  return Buffer.from([0xff, marker, ...length, ...payload]);
}

/**
 * Encodes a valid, uniformly grey JPEG. It takes microseconds and no event loop
 * turn, which an image library does not. `comment` makes the bytes distinct.
 */
export function encodeGreyJpeg(size: ImageSize, comment = ""): Buffer {
  const blockCount = Math.ceil(size.width / 8) * Math.ceil(size.height / 8);
  const dimensions = [size.height, size.width].flatMap(encodeUint16);
  return Buffer.concat([
    START_OF_IMAGE,
    encodeSegment(MARKERS.comment, [...Buffer.from(comment)]),
    encodeSegment(MARKERS.quantizationTable, [0, ...Buffer.alloc(64, 1)]),
    encodeSegment(MARKERS.baselineFrame, [8, ...dimensions, 1, 1, 0x11, 0]),
    encodeSegment(MARKERS.huffmanTable, [0x00, ...SINGLE_CODE_TABLE]),
    encodeSegment(MARKERS.huffmanTable, [0x10, ...SINGLE_CODE_TABLE]),
    encodeSegment(MARKERS.scan, [1, 1, 0, 0, 63, 0]),
    Buffer.alloc(Math.ceil((blockCount * BITS_PER_BLOCK) / 8)),
    END_OF_IMAGE,
  ]);
}

/** Returns null when `bytes` is not a complete JPEG. */
export function readJpegSize(bytes: Buffer): ImageSize | null {
  if (!bytes.includes(END_OF_IMAGE)) return null;
  try {
    const { type, width, height } = imageSize(bytes);
    return type === "jpg" ? { width, height } : null;
  } catch {
    // image-size reports an unrecognised or corrupt header by throwing.
    return null;
  }
}
