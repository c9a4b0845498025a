import { createFakeServer } from "../../fake-server/fake-server";
import { DEMO_CREDENTIALS } from "../demo-credentials";
import { seedDemoAccount } from "../seed-demo-account";

async function seedFakeServer(server = createFakeServer()) {
  const { baseUrl, httpAdapter } = server.createTransport();
  await seedDemoAccount({ baseUrl, httpAdapter });
  const account = server.getAccount(DEMO_CREDENTIALS.email);
  return { server, account, rows: account.getRows() };
}

function listSessionIds({ sessions }, sessionDate) {
  return sessions
    .filter(({ date }) => date === sessionDate)
    .map(({ id }) => id);
}

beforeEach(() => {
  jest.useFakeTimers({
    now: new Date("2027-01-09T12:00"),
    doNotFake: ["nextTick", "queueMicrotask", "setImmediate"],
  });
});

test("the account has twelve patients", async () => {
  expect((await seedFakeServer()).rows.patients).toHaveLength(12);
});

test("two sessions are dated today", async () => {
  const { rows } = await seedFakeServer();

  expect(listSessionIds(rows, "2027-01-09")).toHaveLength(2);
});

test("every photoKey names an uploaded image", async () => {
  const { rows } = await seedFakeServer();

  const photoKeys = rows.patients.flatMap(({ photoKey }) => photoKey ?? []);

  expect(photoKeys).toHaveLength(5);
  expect(rows.images.map(({ storageKey }) => storageKey)).toEqual(
    expect.arrayContaining(photoKeys),
  );
});

test("every session image is tagged, without a conflict", async () => {
  const { rows } = await seedFakeServer();

  expect(
    rows.images.filter(
      (image) => image.sessionId && !(image.view && image.phase),
    ),
  ).toEqual([]);
  expect(rows.conflicts).toEqual([]);
});

test("the archived posture is still in use", async () => {
  const { rows } = await seedFakeServer();
  const archivedItem = rows.listItems.find(({ archived }) => archived);

  const postures = rows.rebalancingRecords.flatMap(
    (record) => record.incorrectPostureIds ?? [],
  );

  expect(postures.map(({ postureId }) => postureId)).toContain(archivedItem.id);
});

test("a second seed on the same day changes nothing", async () => {
  const { server, rows } = await seedFakeServer();

  expect((await seedFakeServer(server)).rows).toEqual(rows);
});

describe("a seed on a later day", () => {
  async function seedOnLaterDay(server) {
    jest.setSystemTime(new Date("2027-03-01T12:00"));
    return (await seedFakeServer(server)).rows;
  }

  test("moves today's sessions to that day", async () => {
    const { server, rows } = await seedFakeServer();

    expect(listSessionIds(await seedOnLaterDay(server), "2027-03-01")).toEqual(
      listSessionIds(rows, "2027-01-09"),
    );
  });

  test("keeps an edited record, without a conflict", async () => {
    const { server, account, rows } = await seedFakeServer();
    const updatedAt = new Date().toISOString();
    account.seedRows({
      patients: [{ ...rows.patients[0], notes: "Edited", updatedAt }],
    });

    const { patients, conflicts } = await seedOnLaterDay(server);

    expect(patients.map(({ notes }) => notes)).toContain("Edited");
    expect(conflicts).toEqual([]);
  });

  test("does not restore a deleted patient", async () => {
    const { server, account, rows } = await seedFakeServer();
    account.deleteRow("patients", rows.patients[0].id);

    expect((await seedOnLaterDay(server)).patients).toHaveLength(11);
  });
});

test("an account whose password was changed is left alone", async () => {
  const server = createFakeServer();
  server.createAccount({
    email: DEMO_CREDENTIALS.email,
    password: "changed-password",
  });

  expect((await seedFakeServer(server)).rows.patients).toEqual([]);
});
