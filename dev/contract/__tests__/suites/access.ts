import { randomUUID } from "node:crypto";

import openApiDocument from "../../../../server/openapi.json";
import { buildCycle, buildImage } from "../../../fakes/row-factories";
import type { ContractApi } from "../support/contract-api";
import { JPEG } from "../support/device";
import { NEWER, storePatientTree } from "../support/stored-rows";

// Read from the document, so that a route that the fake server lacks fails here.
const PROTECTED_ROUTES = Object.entries(openApiDocument.paths)
  .filter(([path]) => path !== "/health" && !path.startsWith("/auth/"))
  .flatMap(([path, operations]) =>
    Object.keys(operations).map((method) => [method.toUpperCase(), path]),
  );

export function describeAccess(api: ContractApi) {
  async function createTwoOwners() {
    const owner = await api.connectDevice();
    return {
      owner,
      otherOwner: await api.registerAccount(),
      ...(await storePatientTree(owner)),
    };
  }

  describe("access", () => {
    test("GET /health needs no token", async () => {
      expect((await api.createClient().get("/health")).data).toEqual({
        status: "ok",
      });
    });

    test.each(PROTECTED_ROUTES)(
      "%s %s refuses a missing or invalid token",
      async (method, path) => {
        const request = { method, url: path.replace("{id}", randomUUID()) };

        expect((await api.createClient().request(request)).status).toBe(401);
        expect(
          (await api.createClient("invalid").request(request)).status,
        ).toBe(401);
      },
    );

    test("responses forbid caching", async () => {
      const { client } = await api.connectDevice();

      expect((await client.get("/sync")).headers["cache-control"]).toBe(
        "no-store",
      );
    });

    test("another owner reads neither rows nor files", async () => {
      const { otherOwner, image } = await createTwoOwners();

      expect((await otherOwner.pullChanges()).totalRowCount).toBe(0);
      expect(await otherOwner.downloadFile(`/images/${image.id}`)).toBe(404);
    });

    test("another owner's patient is an unknown parent", async () => {
      const { otherOwner, patient } = await createTwoOwners();
      const patientId = patient.id;

      expect(
        (await otherOwner.putRow("cycles", buildCycle({ patientId }))).status,
      ).toBe(422);
      expect(
        (await otherOwner.uploadImage(buildImage({ patientId }))).status,
      ).toBe(422);
    });

    test("another owner's writes to the same ids change nothing", async () => {
      const { owner, otherOwner, patient, image } = await createTwoOwners();
      const expectedPage = await owner.pullChanges();

      await otherOwner.putRow("patients", {
        ...patient,
        notes: "other",
        updatedAt: NEWER,
      });
      await otherOwner.deleteRow("images", image.id);
      await otherOwner.deleteRow("patients", patient.id);

      expect(await owner.pullChanges()).toEqual(expectedPage);
      expect(await owner.downloadFile(`/images/${image.id}`)).toEqual(JPEG);
    });
  });
}
