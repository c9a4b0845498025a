import { buildImage } from "../../../../dev/fakes/row-factories";
import {
  advanceTime,
  setUpDevice,
  setUpOfflineDevice,
} from "../../__tests__/test-practice";
import { createRecordId } from "../../records/record-ids";

function getImageTarget({ patientId, id }) {
  return { collection: "images", patientId, id };
}

describe("importing", () => {
  test("writes a 2048 px image and a thumbnail at quality 80", async () => {
    const { device } = await setUpOfflineDevice();

    const image = await device.importSessionImage();

    expect(image).toMatchObject({ width: 1536, height: 2048 });
    expect(device.services.imageResizer.requests).toMatchObject([
      {
        maxEdgePx: 2048,
        qualityPercent: 80,
        destination: { root: "documents" },
      },
      {
        maxEdgePx: 400,
        qualityPercent: 80,
        destination: { root: "documents" },
      },
    ]);
  });

  test.each([
    ["a corrupt file", "corrupt", false],
    ["a full disk", "photo", true],
  ])("changes nothing for %s", async (_, kind, isDiskFull) => {
    const { device, patient } = await setUpOfflineDevice();
    device.services.fileStorage.setDiskFull(isDiskFull);

    const result = await device.user.imageActions.setPatientPhoto(
      patient.id,
      await device.pickImage(kind),
    );

    expect(result).toEqual({ status: "failed" });
    expect(device.getQueue()).toMatchObject({ writes: [], uploads: [] });
    expect(device.services.fileStorage.files.size).toBe(0);
  });

  test("a new patient photo replaces the previous one", async () => {
    const { device, account, patient } = await setUpDevice();
    const { setPatientPhoto } = device.user.imageActions;
    await setPatientPhoto(patient.id, await device.pickImage());
    await device.waitUntilIdle();

    const { image } = await setPatientPhoto(
      patient.id,
      await device.pickImage(),
    );
    await device.waitUntilIdle();

    expect(account.getRows()).toMatchObject({
      patients: [{ photoKey: `${image.id}.jpg` }],
      images: [{ id: image.id }],
    });
  });
});

describe("uploading", () => {
  test("survives a restart and follows the image's new session", async () => {
    const { device, account, patient, cycle } = await setUpOfflineDevice();
    const session = {
      id: createRecordId(),
      patientId: patient.id,
      cycleId: cycle.id,
      date: "2027-01-09",
    };
    await device.actions.createRecord("sessions", session);
    await device.importSessionImage(session.id);
    await device.restart();

    await device.goOnline();

    expect(account.getRows().images).toMatchObject([{ sessionId: session.id }]);
    expect(device.getQueue()).toMatchObject({ uploads: [], refused: [] });
  });

  test("is retried after a failure", async () => {
    const { device, server, account } = await setUpDevice();
    server.setFault({
      type: "status",
      status: 500,
      path: "/images",
      requestCount: 1,
    });
    const image = await device.importSessionImage();
    await device.waitUntilIdle();
    expect(device.user.sync.failedUploadIdsStore.getState()).toEqual([
      image.id,
    ]);

    await advanceTime(1_000);
    await device.waitUntilIdle();

    expect(account.getRows().images).toHaveLength(1);
  });

  test("does not delay an edit", async () => {
    const { device, server, account } = await setUpDevice();
    server.setFault({ type: "no-response", path: "/images" });
    await device.importSessionImage();
    await advanceTime();

    await device.saveNotes("New note");
    await advanceTime();

    expect(account.getRows().patients).toMatchObject([{ notes: "New note" }]);
  });

  test("is followed by the edits made while it was pending", async () => {
    const { device, account } = await setUpOfflineDevice();
    const image = await device.importSessionImage();
    await device.actions.updateRecord(getImageTarget(image), {
      view: "back",
      plumbLineX: 700,
    });

    await device.goOnline();

    expect(account.getRows()).toMatchObject({
      images: [{ view: "back", plumbLineX: 700 }],
      conflicts: [],
    });
  });
});

describe("a photo whose session was deleted elsewhere", () => {
  async function setUpRefusedUpload() {
    const { device, account, session } = await setUpOfflineDevice();
    await device.importSessionImage();
    account.deleteRow("sessions", session.id);
    await device.goOnline();
    return device;
  }

  test("goes to review with its files", async () => {
    const device = await setUpRefusedUpload();

    expect(device.getReviewItems()).toMatchObject([
      { type: "refused-upload", reason: "deleted" },
    ]);
    expect(device.services.fileStorage.files.size).toBe(2);
  });

  test("loses its files when it is discarded", async () => {
    const device = await setUpRefusedUpload();

    await device.user.reviewActions.discardItem(device.getReviewItems()[0]);

    expect(device.services.fileStorage.files.size).toBe(0);
  });
});

describe("another device's image", () => {
  async function setUpRemoteImage() {
    const setup = await setUpDevice();
    const image = buildImage({
      patientId: setup.patient.id,
      sessionId: setup.session.id,
    });
    setup.account.seedRows({ images: [image] });
    await setup.device.restart();
    const loadUri = (variant) =>
      setup.device.user.imageActions.loadImageUri(image, variant);
    return { ...setup, image, loadUri };
  }

  test("is downloaded once, when it is first shown", async () => {
    const { device, image, loadUri } = await setUpRemoteImage();

    const uris = await Promise.all([loadUri("thumbnail"), loadUri("full")]);

    expect(
      uris.map((uri) => device.services.fileStorage.files.has(uri)),
    ).toEqual([true, true]);
    expect(
      device.listRequests().filter((request) => request.includes("/images")),
    ).toEqual([`GET /images/${image.id}`]);
  });

  test("is unavailable offline", async () => {
    const { device, loadUri } = await setUpRemoteImage();
    device.goOffline();

    expect(await loadUri("thumbnail")).toBeNull();
  });

  test("leaves no file when its download ends after sign-out", async () => {
    const { device, server, loadUri } = await setUpRemoteImage();
    server.setFault({ type: "delay", delayMs: 1_000 });
    loadUri("thumbnail");
    await advanceTime();

    await device.runtime.authActions.signOut();
    await advanceTime(1_000);

    expect(device.services.fileStorage.files.size).toBe(0);
  });

  test("loses its files when it is edited while its deletion arrives", async () => {
    const { device, server, account, image, loadUri } =
      await setUpRemoteImage();
    await loadUri("thumbnail");
    server.setFault({ type: "delay", delayMs: 100, requestCount: 1 });
    account.deleteRow("images", image.id);
    await advanceTime();

    await device.actions.updateRecord(getImageTarget(image), { view: "back" });
    await advanceTime(100);

    expect(device.services.fileStorage.files.size).toBe(0);
  });

  test.each([
    ["images", "image"],
    ["sessions", "session"],
    ["cycles", "cycle"],
    ["patients", "patient"],
  ])(
    "loses its files after a deletion in %s elsewhere",
    async (collection, rowName) => {
      const setup = await setUpRemoteImage();
      await setup.loadUri("thumbnail");

      setup.account.deleteRow(collection, setup[rowName].id);
      await setup.device.waitUntilIdle();

      expect(setup.device.services.fileStorage.files.size).toBe(0);
    },
  );
});

test("deleting a cycle cancels the uploads under it and removes their files", async () => {
  const { device, cycleTarget } = await setUpOfflineDevice();
  await device.importSessionImage();

  await device.actions.deleteRecord(cycleTarget);

  expect(device.getQueue().uploads).toEqual([]);
  expect(device.services.fileStorage.files.size).toBe(0);
});

test("deleting an image during its upload leaves nothing on the server", async () => {
  const { device, server, account } = await setUpDevice();
  server.setFault({ type: "delay", delayMs: 1_000, method: "POST" });
  const image = await device.importSessionImage();
  await advanceTime();

  await device.actions.deleteRecord(getImageTarget(image));
  await advanceTime(1_000);
  await device.waitUntilIdle();

  expect(account.getRows().images).toEqual([]);
  expect(device.getReviewItems()).toEqual([]);
});
