import { expect } from "@playwright/test";
import { strFromU8, unzipSync } from "fflate";

import { encodeGreyJpeg } from "../dev/fake-server/jpeg";
import { buildImage, buildPatient } from "../dev/fakes/row-factories";
import { openSettings } from "../dev/playwright/account-steps";
import { registerAccount, registerDemoCopy } from "../dev/playwright/accounts";
import { createApiClient } from "../dev/playwright/api-client";
import { pressButton } from "../dev/playwright/controls";
import { downloadAttachment } from "../dev/playwright/documents";
import { test } from "../dev/playwright/fixtures";
import { launchApp } from "../dev/playwright/launch-app";
import { createImageClient } from "../dev/playwright/server-images";

async function registerAccountWithImage(lastName) {
  const client = createApiClient(await registerAccount());
  const patient = buildPatient({ lastName });
  const { id, patientId, takenAt } = buildImage({ patientId: patient.id });
  const file = new File([encodeGreyJpeg({ width: 8, height: 8 })], "photo.jpg");
  await client.put(`/patients/${patientId}`, patient);
  const form = new FormData();
  for (const [name, value] of Object.entries({
    id,
    patientId,
    takenAt,
    file,
  })) {
    form.append(name, value);
  }
  await client.post("/images", form);
}

function getRowsById(rows) {
  return new Map(rows.map((row) => [row.id, row]));
}

test("an export holds every row and image of its account, and nothing of another", async ({
  page,
}) => {
  const account = await registerDemoCopy();
  await registerAccountWithImage("Otherpractice");
  await launchApp(page, account);

  await openSettings(page);
  await pressButton(page, /^Export my data/);
  await pressButton(page, "Export");
  const files = unzipSync(
    await downloadAttachment(page.getByRole("dialog", { name: "Share" })),
  );

  const { data } = await createApiClient(account).get("/sync");
  const { changes, hasMore } = data;
  const records = JSON.parse(strFromU8(files["records.json"]));
  expect(hasMore).toBe(false);
  expect(changes.patients).toHaveLength(12);
  for (const [collection, rows] of Object.entries(changes)) {
    expect(getRowsById(records[collection]), collection).toEqual(
      getRowsById(rows),
    );
  }

  const textPaths = ["records.json", "patients.csv", "session-results.csv"];
  const imagePaths = changes.images.map(({ id }) => `images/${id}.jpg`);
  expect(imagePaths).not.toEqual([]);
  expect(Object.keys(files).sort()).toEqual(
    [...textPaths, ...imagePaths].sort(),
  );
  for (const { id } of changes.images) {
    const bytes = await createImageClient(account).fetchJpeg(id);
    expect(bytes.equals(files[`images/${id}.jpg`]), id).toBe(true);
  }
  for (const path of textPaths) {
    expect(strFromU8(files[path])).toContain("Marchetti");
    expect(strFromU8(files[path])).not.toContain("Otherpractice");
  }
});
