import { screen } from "@testing-library/react-native";

import { getButton } from "../../../../dev/testing/queries";
import { openPatientCard, startNewCard } from "./open-patient";

async function killAppBehindCamera({
  user,
  services,
  restartApp,
}: Awaited<ReturnType<typeof startNewCard>>) {
  services.imagePicker.enqueueSelection(new Promise(() => {}));
  await user.press(getButton("Add photo"));
  await user.press(getButton("Take photo"));
  await restartApp();
}

test("a new card is offered again after the system kills the app", async () => {
  const app = await startNewCard();
  await killAppBehindCamera(app);

  await app.user.press(getButton("Continue editing"));

  expect(screen.getByLabelText("Last name")).toHaveDisplayValue("Silva");
});

test("a resumed edit saves to the same patient", async () => {
  const app = await openPatientCard();
  await app.user.paste(screen.getByLabelText("Notes"), "Prefers mornings");
  await killAppBehindCamera(app);

  await app.user.press(getButton("Continue editing"));
  await app.user.press(getButton("Save"));
  await app.waitUntilSynced();

  expect(app.account.getRows().patients).toMatchObject([
    { firstName: "Giulia", notes: "Prefers mornings" },
  ]);
});

test("a resumed card that is then discarded is not offered again", async () => {
  const app = await startNewCard();
  await killAppBehindCamera(app);
  await app.user.press(getButton("Continue editing"));

  await app.user.goBack();
  await app.user.press(getButton("Discard changes"));

  expect(screen.getByText("No patients yet")).toBeOnTheScreen();
  expect(screen.queryByText("Unsaved patient card")).not.toBeOnTheScreen();
});

test("a discarded offer stays away after a restart", async () => {
  const app = await startNewCard();
  await killAppBehindCamera(app);

  await app.user.press(getButton("Discard"));
  await app.restartApp();

  expect(screen.queryByText("Unsaved patient card")).not.toBeOnTheScreen();
});

test("no draft remains once the camera has returned", async () => {
  const { user, restartApp } = await startNewCard();
  await user.press(getButton("Add photo"));
  await user.press(getButton("Take photo"));

  await user.press(getButton("Save"));
  await restartApp();

  expect(screen.getByText("Ana Silva")).toBeOnTheScreen();
  expect(screen.queryByText("Unsaved patient card")).not.toBeOnTheScreen();
});
