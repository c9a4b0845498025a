import { screen } from "@testing-library/react-native";

import { applyExternalChange } from "../../../../dev/testing/advance-time";
import { getButton } from "../../../../dev/testing/queries";
import { openScreen } from "../../../../dev/testing/render-app";
import type { TestUser } from "../../../../dev/testing/test-user";
import {
  patientId,
  pressButtons,
  queryThumbnails,
  renderSession,
  renderWithPatient,
  session,
} from "./render-images";

function addFromGallery(user: TestUser) {
  return pressButtons(user, "Add image", "Choose from gallery");
}

test("several gallery images reach the server resized, under their session", async () => {
  const { user, services, account, waitUntilSynced } = await renderSession();
  services.imagePicker.enqueueSelection(["photo", { width: 800, height: 600 }]);

  await addFromGallery(user);
  await waitUntilSynced();

  expect(account.getRows().images).toMatchObject([
    { sessionId: session.id, width: 1536, height: 2048 },
    { sessionId: session.id, width: 800, height: 600 },
  ]);
});

test("an image added on the patient's screen has no session", async () => {
  const { user, account, waitUntilSynced } = await renderWithPatient();
  await openScreen("PatientDetail", { patientId });

  await pressButtons(user, "Add image", "Take photo");
  await waitUntilSynced();

  expect(account.getRows().images).toMatchObject([{ sessionId: null }]);
});

test("a running import shows its progress", async () => {
  const { user, services } = await renderSession();
  services.imagePicker.enqueueSelection(["corrupt", "photo", "photo"]);
  await user.press(getButton("Add image"));
  services.keyValueStorage.stopAfterWrites(0);

  await user.press(getButton("Choose from gallery"));

  expect(
    screen.getByRole("progressbar", { name: "Adding image 2 of 3" }),
  ).toBeOnTheScreen();
  expect(getButton("Add image")).toBeDisabled();
});

test("a double tap opens the picker once", async () => {
  const { user, services } = await renderSession();
  await user.press(getButton("Add image"));

  await user.pressTwice(getButton("Take photo"));

  expect(services.imagePicker.requests).toHaveLength(1);
});

test("a cancelled picker adds nothing and shows no message", async () => {
  const { user, services } = await renderSession();
  services.imagePicker.enqueueSelection("cancelled");

  await addFromGallery(user);

  expect(queryThumbnails()).toHaveLength(0);
  expect(screen.queryByText(/added|Try again/)).toBeNull();
});

test("a failed picker says so", async () => {
  const { user, services } = await renderSession();
  services.imagePicker.enqueueSelection("failed");

  await pressButtons(user, "Add image", "Take photo");

  expect(screen.getByText(/camera didn’t return a photo/)).toBeOnTheScreen();
});

describe("a selection with a corrupt file and an unavailable cloud photo", () => {
  async function addMixedSelection() {
    const app = await renderSession();
    app.services.imagePicker.enqueueSelection([
      "corrupt",
      "unavailable",
      "photo",
    ]);
    await addFromGallery(app.user);
    return app;
  }

  test("says how many were not added, and why", async () => {
    await addMixedSelection();

    expect(screen.getByText("2 of 3 images weren’t added")).toBeOnTheScreen();
    expect(screen.getByText(/^1 image couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByText(/^1 image didn’t download/)).toBeOnTheScreen();
  });

  test("keeps the readable image", async () => {
    const { user } = await addMixedSelection();

    await user.press(getButton("OK"));

    expect(queryThumbnails()).toHaveLength(1);
  });

  test("leaves no temporary file", async () => {
    const { services } = await addMixedSelection();

    expect(services.imagePicker.temporaryFiles.size).toBe(0);
  });
});

test("a full disk is reported and leaves no file", async () => {
  const { user, services } = await renderSession();
  services.imagePicker.enqueueSelection(["photo", "photo"]);
  services.fileStorage.setDiskFull(true);

  await addFromGallery(user);

  expect(screen.getByText("2 images weren’t added")).toBeOnTheScreen();
  expect(services.fileStorage.files.size).toBe(0);
  expect(services.imagePicker.temporaryFiles.size).toBe(0);
});

test("a failure is still reported after the user has left the screen", async () => {
  const { user, services } = await renderSession();
  let resolveSelection: (images: ["corrupt"]) => void;
  services.imagePicker.enqueueSelection(
    new Promise((resolve) => (resolveSelection = resolve)),
  );
  await addFromGallery(user);
  await user.goBack();

  await applyExternalChange(() => resolveSelection(["corrupt"]));

  expect(screen.getByText("The image wasn’t added")).toBeOnTheScreen();
});

test("a denied camera permission is explained, and the camera stays closed", async () => {
  const { user, services } = await renderSession();
  services.permissions.setAccess("camera", "denied");

  await pressButtons(user, "Add image", "Take photo");

  expect(screen.getByText("Allow access to the camera")).toBeOnTheScreen();
  expect(services.imagePicker.requests).toEqual([]);
});

test("a denial by the picker itself gets the same explanation", async () => {
  const { user, services } = await renderSession();
  services.imagePicker.enqueueSelection("denied");

  await addFromGallery(user);

  expect(screen.getByText("Allow access to your photos")).toBeOnTheScreen();
});
