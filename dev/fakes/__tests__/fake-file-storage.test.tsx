import { createFakeServer } from "../../fake-server/fake-server";
import { encodeGreyJpeg } from "../../fake-server/jpeg";
import { createTestClient } from "../../fake-server/test-client";
import { createFakeServices } from "../fake-services";
import { buildImage, buildPatient } from "../row-factories";

// The .tsx extension selects React Native's preset, which loads axios's browser build.

const LOCATION = { root: "documents", path: "images/photo.jpg" } as const;
const JPEG = encodeGreyJpeg({ width: 40, height: 30 });

function createDevice() {
  const server = createFakeServer();
  const account = server.createAccount();
  const services = createFakeServices({ server });
  const patient = buildPatient();
  account.seedRows({ patients: [patient] });
  const image = buildImage({ patientId: patient.id });
  const downloadImage = () =>
    services.fileStorage.downloadFile({
      url: `${services.apiTransport.baseUrl}/images/${image.id}`,
      headers: { Authorization: `Bearer ${account.token}` },
      destination: LOCATION,
      timeoutMs: 15_000,
    });
  return { ...services, account, image, downloadImage };
}

test("a file part reaches the server with its bytes", async () => {
  const { fileStorage, apiTransport, account, image } = createDevice();
  fileStorage.writeFile(LOCATION, JPEG);
  const form = new FormData();
  form.append("id", image.id);
  form.append("patientId", image.patientId);
  form.append("takenAt", image.takenAt);
  await fileStorage.appendFilePart(form, {
    fieldName: "file",
    location: LOCATION,
    mimeType: "image/jpeg",
  });

  await createTestClient(apiTransport, account.token).postForm("/images", form);

  expect(account.getImageBytes(image.id)).toEqual(JPEG);
});

test("a download writes the server's bytes", async () => {
  const { fileStorage, account, image, downloadImage } = createDevice();
  account.seedImage(image, JPEG);

  expect(await downloadImage()).toBe(200);
  expect(fileStorage.readFile(LOCATION)).toEqual(JPEG);
});

test("a refused download writes no file", async () => {
  const { fileStorage, downloadImage } = createDevice();

  expect(await downloadImage()).toBe(404);
  expect(await fileStorage.hasFile(LOCATION)).toBe(false);
});

test("a download rejects while the device is offline", async () => {
  const { networkStatus, downloadImage } = createDevice();
  networkStatus.setOnline(false);

  await expect(downloadImage()).rejects.toThrow("Network Error");
});

test("a download rejects when the disk is full", async () => {
  const { fileStorage, account, image, downloadImage } = createDevice();
  account.seedImage(image, JPEG);
  fileStorage.setDiskFull(true);

  await expect(downloadImage()).rejects.toThrow("ENOSPC");
});

test("deleting a directory keeps a sibling with the same prefix", async () => {
  const { fileStorage } = createDevice();
  fileStorage.writeFile(LOCATION, JPEG);
  fileStorage.writeFile({ root: "documents", path: "images-2/a.jpg" }, JPEG);

  await fileStorage.deletePath({ root: "documents", path: "images" });

  expect([...fileStorage.files.keys()]).toEqual([
    "file:///documents/images-2/a.jpg",
  ]);
});
