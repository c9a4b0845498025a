import { encodeGreyJpeg } from "../../../fake-server/jpeg";
import { buildImage } from "../../../fakes/row-factories";
import { TIMESTAMP, type ContractApi } from "../support/contract-api";
import { JPEG } from "../support/device";
import { storePatient, storePatientTree } from "../support/stored-rows";

const MAX_IMAGE_BYTES = 10 * 1024 * 1024;

export function describeImages(api: ContractApi) {
  async function createPendingImage() {
    const device = await api.connectDevice();
    const patient = await storePatient(device);
    return { device, image: buildImage({ patientId: patient.id }) };
  }

  describe("images", () => {
    test("an upload creates the row, with the size read from the file", async () => {
      const { device, image } = await createPendingImage();

      const response = await device.uploadImage(image);

      expect(response.data).toEqual({
        id: image.id,
        storageKey: `${image.id}.jpg`,
      });
      expect((await device.pullChanges()).changes.images).toEqual([
        {
          ...image,
          width: 40,
          height: 30,
          ownerId: device.user.id,
          serverUpdatedAt: TIMESTAMP,
        },
      ]);
    });

    test("a repeated upload keeps the first row and file", async () => {
      const { device, image } = await createPendingImage();
      await device.uploadImage(image);
      const expectedPage = await device.pullChanges();

      const response = await device.uploadImage(
        image,
        encodeGreyJpeg({ width: 8, height: 8 }),
      );

      expect(response.status).toBe(200);
      expect(await device.pullChanges()).toEqual(expectedPage);
      expect(await device.downloadFile(`/images/${image.id}`)).toEqual(JPEG);
    });

    test.each([
      [
        "4,096 pixels wide",
        200,
        () => encodeGreyJpeg({ width: 4096, height: 8 }),
      ],
      [
        "4,097 pixels tall",
        422,
        () => encodeGreyJpeg({ width: 8, height: 4097 }),
      ],
      ["not an image", 422, () => Buffer.from("plain text")],
      [
        "truncated",
        422,
        () => encodeGreyJpeg({ width: 800, height: 600 }).subarray(0, 400),
      ],
      ["10 MB", 200, () => Buffer.concat([JPEG], MAX_IMAGE_BYTES)],
      [
        "one byte over 10 MB",
        413,
        () => Buffer.concat([JPEG], MAX_IMAGE_BYTES + 1),
      ],
    ])(
      "a file that is %s gets %i",
      async (_title, expectedStatus, createBytes) => {
        const { device, image } = await createPendingImage();

        expect((await device.uploadImage(image, createBytes())).status).toBe(
          expectedStatus,
        );
      },
    );

    test("an upload into another patient's session gets 422", async () => {
      const { device, image } = await createPendingImage();
      const { session } = await storePatientTree(device);

      expect(
        (await device.uploadImage({ ...image, sessionId: session.id })).status,
      ).toBe(422);
    });

    test.each([
      ["images", "id"],
      ["patients", "patientId"],
    ] as const)(
      "an upload after a DELETE on %s gets 410",
      async (collection, idField) => {
        const { device, image } = await createPendingImage();
        await device.deleteRow(collection, image[idField]);

        expect((await device.uploadImage(image)).status).toBe(410);
      },
    );

    test("a PUT before the upload gets 422", async () => {
      const { device, image } = await createPendingImage();

      expect((await device.putRow("images", image)).status).toBe(422);
    });

    test("a PUT changes only the tags and measurements", async () => {
      const { device, image } = await createPendingImage();
      await device.uploadImage(image);
      const edits = {
        view: "left",
        phase: "pre",
        anglePoints: [
          { x: 1.25, y: 2 },
          { x: 3, y: 4 },
          { x: 5, y: 6 },
        ],
        plumbLineX: 20.125,
      };

      const { data } = await device.putRow("images", {
        ...image,
        ...edits,
        width: 1,
        storageKey: "other.jpg",
      });

      expect(data.changes.images).toMatchObject([
        { ...edits, width: 40, storageKey: `${image.id}.jpg` },
      ]);
    });

    test.each([
      ["images", "image"],
      ["sessions", "session"],
      ["cycles", "cycle"],
      ["patients", "patient"],
    ] as const)(
      "a DELETE on %s removes the file",
      async (collection, rowName) => {
        const device = await api.connectDevice();
        const tree = await storePatientTree(device);

        await device.deleteRow(collection, tree[rowName].id);

        expect(await device.downloadFile(`/images/${tree.image.id}`)).toBe(404);
      },
    );
  });
}
