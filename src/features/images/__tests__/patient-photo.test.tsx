import { fireEvent, screen } from "@testing-library/react-native";

import { applyExternalChange } from "../../../../dev/testing/advance-time";
import { openScreen } from "../../../../dev/testing/render-app";
import {
  buildDatedImage,
  patient,
  patientId,
  pressButtons,
  renderWithPatient,
} from "./render-images";

const portrait = buildDatedImage("2026-06-30");

async function openPatientCard() {
  const patients = [{ ...patient, photoKey: portrait.storageKey }];
  const app = await renderWithPatient({
    rows: { patients, images: [portrait] },
  });
  await openScreen("PatientForm", { patientId });
  return app;
}

test("saving a new photo replaces the stored one", async () => {
  const { user, services, account, waitUntilSynced } = await openPatientCard();
  services.imagePicker.enqueueSelection([{ width: 640, height: 480 }]);

  await pressButtons(user, "Replace photo", "Choose from gallery", "Save");
  await waitUntilSynced();

  const { images, patients } = account.getRows();
  expect(images).toMatchObject([
    { width: 640, storageKey: patients[0]?.photoKey },
  ]);
});

test("saving a removal deletes the photo", async () => {
  const { user, account, waitUntilSynced } = await openPatientCard();

  await pressButtons(user, "Remove photo", "Save");
  await waitUntilSynced();

  expect(account.getRows()).toMatchObject({
    patients: [{ photoKey: null }],
    images: [],
  });
});

test("discarding the card deletes every picked file", async () => {
  const { user, services } = await openPatientCard();
  await pressButtons(user, "Replace photo", "Take photo");
  await pressButtons(user, "Replace photo", "Take photo");

  await user.goBack();
  await pressButtons(user, "Discard changes");

  expect(services.imagePicker.temporaryFiles.size).toBe(0);
});

test("a photo that cannot be saved is reported, and the stored one stays", async () => {
  const { user, services, account, waitUntilSynced } = await openPatientCard();
  services.fileStorage.setDiskFull(true);

  await pressButtons(user, "Replace photo", "Take photo", "Save");
  await waitUntilSynced();

  expect(screen.getByText(/^The photo wasn’t saved/)).toBeOnTheScreen();
  expect(account.getRows().images).toMatchObject([{ id: portrait.id }]);
});

test("a file that does not decode is refused before saving", async () => {
  const { user, services } = await openPatientCard();
  await pressButtons(user, "Replace photo", "Choose from gallery");

  await applyExternalChange(() =>
    fireEvent(screen.getByLabelText("New photo"), "error"),
  );

  expect(screen.getByRole("alert")).toHaveTextContent(/can’t be opened/);
  expect(services.imagePicker.temporaryFiles.size).toBe(0);
});

test("an unavailable cloud photo is explained", async () => {
  const { user, services } = await openPatientCard();
  services.imagePicker.enqueueSelection(["unavailable"]);

  await pressButtons(user, "Replace photo", "Choose from gallery");

  expect(screen.getByRole("alert")).toHaveTextContent(/cloud library/);
});
