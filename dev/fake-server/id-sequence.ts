/**
 * Returns a generator of valid UUIDs that repeats from run to run, so that a
 * seeded test can be replayed. `prefix` is eight hexadecimal digits.
 */
export function createIdSequence(prefix: string): () => string {
  let idCount = 0;
  return () => {
    idCount += 1;
    return `${prefix}-0000-4000-8000-${String(idCount).padStart(12, "0")}`;
  };
}
