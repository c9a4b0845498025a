const TIME_SLICE_MS = 16;

/**
 * Pauses after each time slice, so that the app handles touches while `chunks`
 * renders a long report. Resolves null when `signal` aborts.
 */
export async function joinChunks(
  chunks: Iterable<string>,
  signal: AbortSignal,
): Promise<string | null> {
  const parts: string[] = [];
  let sliceStartMs = Date.now();
  for (const chunk of chunks) {
    parts.push(chunk);
    if (Date.now() - sliceStartMs < TIME_SLICE_MS) continue;
    await new Promise<void>((resolve) => setTimeout(resolve, 0));
    if (signal.aborted) return null;
    sliceStartMs = Date.now();
  }
  return parts.join("");
}
