import { format } from "date-fns/format";

import { createFakeServer } from "../../fake-server/fake-server";
import { DEMO_CREDENTIALS } from "../demo-credentials";
import { seedDemoAccount } from "../seed-demo-account";

async function seedFakeServer(server = createFakeServer()) {
  const { baseUrl, httpAdapter } = server.createTransport();
  await seedDemoAccount({ baseUrl, httpAdapter });
  const account = server.getAccount(DEMO_CREDENTIALS.email);
  return { server, account, rows: account.getRows() };
}

test("the account has twelve patients and two sessions today", async () => {
  const { rows } = await seedFakeServer();
  const today = format(new Date(), "yyyy-MM-dd");

  expect(rows.patients).toHaveLength(12);
  expect(rows.sessions.filter(({ date }) => date === today)).toHaveLength(2);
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

test("a second seed keeps edits and deletions", async () => {
  const { server, account, rows } = await seedFakeServer();
  account.deleteRow("patients", rows.patients[0].id);
  account.seedRows({ patients: [{ ...rows.patients[1], notes: "Edited" }] });
  const expectedRows = account.getRows();

  expect((await seedFakeServer(server)).rows).toEqual(expectedRows);
});

test("an account whose password was changed is left alone", async () => {
  const server = createFakeServer();
  server.createAccount({
    email: DEMO_CREDENTIALS.email,
    password: "changed-password",
  });

  expect((await seedFakeServer(server)).rows.patients).toEqual([]);
});
