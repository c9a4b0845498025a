import { joinChunks } from "../generation/join-chunks";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function* generateSlowChunks(chunks: string[], renderedChunks: string[] = []) {
  for (const chunk of chunks) {
    jest.setSystemTime(Date.now() + 10);
    renderedChunks.push(chunk);
    yield chunk;
  }
}

test("rendering pauses when its time slice is used", () => {
  const renderedChunks: string[] = [];
  const chunks = generateSlowChunks(["a", "b", "c"], renderedChunks);

  void joinChunks(chunks, new AbortController().signal);

  expect(renderedChunks).toEqual(["a", "b"]);
});

test("chunks keep their order across pauses", async () => {
  const chunks = generateSlowChunks(["a", "b", "c", "d", "e"]);

  const result = joinChunks(chunks, new AbortController().signal);
  await jest.runAllTimersAsync();

  expect(await result).toBe("abcde");
});

test("an abort during a pause gives no partial document", async () => {
  const controller = new AbortController();
  const chunks = generateSlowChunks(["a", "b", "c"]);

  const result = joinChunks(chunks, controller.signal);
  controller.abort();
  await jest.runAllTimersAsync();

  expect(await result).toBeNull();
});
