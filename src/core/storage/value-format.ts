/** A change to the shape of a stored value needs a new version and a migration. See stored-formats.test.ts. */
const FORMAT_VERSION = 1;
/** A UTF-16 code unit takes at most 3 bytes in UTF-8, so a chunk stays under 1 MB. */
const MAX_CHUNK_LENGTH = 330_000;
const CHUNK_SEPARATOR = "#";

/** A key holds its value, or the number of chunks that the value was split into. */
interface Envelope<Value> {
  readonly version: number;
  readonly value?: Value;
  readonly chunkCount?: number;
}

export type StorageEntry = readonly [key: string, text: string];

export function isChunkKey(key: string): boolean {
  return key.includes(CHUNK_SEPARATOR);
}

function getChunkKey(key: string, chunkIndex: number): string {
  return `${key}${CHUNK_SEPARATOR}${chunkIndex}`;
}

export function getChunkKeys(key: string, chunkCount: number): string[] {
  return Array.from({ length: chunkCount }, (_, index) =>
    getChunkKey(key, index),
  );
}

function splitIntoChunks(text: string): string[] {
  const chunks: string[] = [];
  let startIndex = 0;
  while (startIndex < text.length) {
    let endIndex = startIndex + MAX_CHUNK_LENGTH;
    // Half of a surrogate pair would not survive the conversion to UTF-8.
    if ((text.codePointAt(endIndex - 1) ?? 0) > 0xffff) endIndex -= 1;
    chunks.push(text.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return chunks;
}

/** Returns the entry for `key`, followed by its chunks if `value` is large. */
export function encodeValue(key: string, value: unknown): StorageEntry[] {
  const text = JSON.stringify({ version: FORMAT_VERSION, value });
  if (text.length <= MAX_CHUNK_LENGTH) return [[key, text]];
  const chunks = splitIntoChunks(text);
  const envelope = { version: FORMAT_VERSION, chunkCount: chunks.length };
  return [
    [key, JSON.stringify(envelope)],
    ...chunks.map((chunk, index) => [getChunkKey(key, index), chunk] as const),
  ];
}

/** `Value` is not validated: the app wrote it, and validation would slow start-up. */
export function decodeEnvelope<Value>(text: string): Envelope<Value> {
  const envelope: Envelope<Value> = JSON.parse(text);
  if (envelope.version !== FORMAT_VERSION) {
    throw new Error(
      `storage format version must be ${FORMAT_VERSION}, got ${envelope.version}`,
    );
  }
  return envelope;
}
