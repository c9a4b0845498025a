import { buildPatient } from "../../../../dev/fakes/row-factories";
import {
  advanceTime,
  createPractice,
  launchDevice,
  setUpDevice,
} from "../../__tests__/test-practice";

const PAGE_DELAY_MS = 100;

afterEach(() => jest.useRealTimers());

/** Of 9 pages with one row each, 4 are stored and 2 more are buffered. */
async function setUpBufferedPages() {
  const practice = createPractice({ pageSize: 1 });
  practice.account.seedRows({
    patients: Array.from({ length: 6 }, () => buildPatient()),
  });
  practice.server.setFault({
    type: "delay",
    delayMs: PAGE_DELAY_MS,
    path: "/sync",
  });
  const device = await launchDevice(practice);
  await device.signIn();
  await advanceTime(6 * PAGE_DELAY_MS);
  return { ...practice, device };
}

test("the pages of a group are stored together", async () => {
  const { device } = await setUpBufferedPages();
  expect(device.getIndex()).toHaveLength(2);

  await advanceTime(2 * PAGE_DELAY_MS);

  expect(device.getIndex()).toHaveLength(6);
});

test("buffered pages are pulled again after a restart", async () => {
  const { device } = await setUpBufferedPages();

  await device.restart();
  await advanceTime(5 * PAGE_DELAY_MS);

  expect(device.getIndex()).toHaveLength(7);
});

test("an edit waits for the page in flight, not for its whole group", async () => {
  const { device, account } = await setUpBufferedPages();

  await device.saveNotes("Edited note");
  await advanceTime(PAGE_DELAY_MS);

  expect(account.getRows().patients).toContainEqual(
    expect.objectContaining({ notes: "Edited note" }),
  );
});

test("an id that the server accepts without UUID variant bits does not block the pull", async () => {
  const { device, account } = await setUpDevice();

  account.seedRows({
    patients: [buildPatient({ id: "11111111-1111-1111-1111-111111111111" })],
  });
  await device.waitUntilIdle();

  expect(device.getIndex()).toHaveLength(2);
});
