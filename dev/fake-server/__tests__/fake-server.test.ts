import { createFakeClock } from "../../fakes/fake-clock";
import {
  buildCycle,
  buildImage,
  buildPatient,
} from "../../fakes/row-factories";
import { createFakeServer } from "../fake-server";
import { readJpegSize } from "../jpeg";
import { createTestClient } from "../test-client";
import { MINUTE_MS } from "../timestamps";

// dev/contract covers the protocol. These tests need the fake's clock or its controls.

function createFrozenServer() {
  const clock = createFakeClock();
  clock.setCurrentTime("2027-01-09T10:00:00Z");
  const server = createFakeServer({ clock });
  const account = server.createAccount();
  const client = createTestClient(server.createTransport(), account.token);
  return { clock, server, account, client };
}

test("a token expires after 30 days", async () => {
  const { clock, client } = createFrozenServer();

  clock.advanceTime(30 * 24 * 60 * MINUTE_MS - 1);
  expect((await client.get("/sync")).status).toBe(200);
  clock.advanceTime(1);
  expect((await client.get("/sync")).status).toBe(401);
});

test("expireTokens invalidates an issued token", async () => {
  const { server, client } = createFrozenServer();

  server.expireTokens();

  expect((await client.get("/sync")).status).toBe(401);
});

test("a reset code expires after 30 minutes", async () => {
  const { clock, server, account, client } = createFrozenServer();
  await client.post("/auth/reset", { email: account.email });
  clock.advanceTime(30 * MINUTE_MS);

  const response = await client.post("/auth/reset/confirm", {
    email: account.email,
    code: server.sentEmails[0].code,
    password: "second-password",
  });

  expect(response.status).toBe(400);
});

test("the sign-in limit ends after 15 minutes", async () => {
  const { clock, account, client } = createFrozenServer();
  const { email, password } = account;
  for (let attemptCount = 0; attemptCount < 10; attemptCount += 1) {
    await client.post("/auth/login", { email, password: "wrong" });
  }

  clock.advanceTime(15 * MINUTE_MS);

  expect((await client.post("/auth/login", { email, password })).status).toBe(
    200,
  );
});

test("a restore is detected although the clock is frozen", async () => {
  const { server, account, client } = createFrozenServer();
  const backup = server.takeBackup();
  account.seedRows({ patients: [buildPatient()] });
  const { lastWriteAt } = (await client.get("/sync")).data;
  server.restoreBackup(backup);
  account.seedRows({ patients: [buildPatient()] });

  const response = await client.get("/sync", {
    headers: { "X-Last-Write-At": lastWriteAt },
  });

  expect(response.status).toBe(412);
});

test("seedRows refuses a row without its parent", () => {
  const { account } = createFrozenServer();

  expect(() => account.seedRows({ cycles: [buildCycle()] })).toThrow(
    "patientId: must name a stored row",
  );
});

test("seedRows gives an image a JPEG of its size", () => {
  const { account } = createFrozenServer();
  const patient = buildPatient();
  const image = buildImage({ patientId: patient.id, width: 300, height: 200 });

  account.seedRows({ images: [image], patients: [patient] });

  expect(readJpegSize(account.getImageBytes(image.id))).toEqual({
    width: 300,
    height: 200,
  });
});
