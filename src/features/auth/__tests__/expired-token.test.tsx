import { screen } from "@testing-library/react-native";

import { applyExternalChange } from "../../../../dev/testing/advance-time";
import {
  editSurgeryHistory,
  getStoredText,
  renderPatientList,
} from "../../account/__tests__/render-settings";
import { disconnectDevice, pressButton, submitSignIn } from "./form-steps";

async function renderExpiredTokenWithUnsentEdit() {
  const app = await renderPatientList({ prepareDevice: disconnectDevice });
  await editSurgeryHistory(app, "Appendectomy");
  await applyExternalChange(() => {
    app.server.expireTokens();
    app.services.networkStatus.setOnline(true);
  });
  await app.waitUntilSynced();
  return app;
}

test("Sign in says that the records are kept, and fills in the email", async () => {
  await renderExpiredTokenWithUnsentEdit();

  expect(
    screen.getByText(
      "Please sign in again. Your records and unsent changes are kept on this device.",
    ),
  ).toBeVisible();
  expect(screen.getByLabelText("Email")).toHaveDisplayValue(
    "therapist@example.com",
  );
});

test("the offline edit syncs after the same user signs in", async () => {
  const { user, account, waitUntilSynced } =
    await renderExpiredTokenWithUnsentEdit();

  await submitSignIn(user, account);
  await waitUntilSynced();

  expect(account.getRows().patients[0].history.surgery).toBe("Appendectomy");
});

test("another user sees none of the records", async () => {
  const { user, server } = await renderExpiredTokenWithUnsentEdit();

  await submitSignIn(user, server.createAccount({ email: "luc@example.com" }));

  expect(await screen.findByText("No patients yet")).toBeVisible();
  expect(
    screen.queryByText(/Marchetti/, { includeHiddenElements: true }),
  ).toBeNull();
});

test("another user sends none of the edits", async () => {
  const { user, server, waitUntilSynced } =
    await renderExpiredTokenWithUnsentEdit();
  const earlierRequestCount = server.requests.length;

  await submitSignIn(user, server.createAccount({ email: "luc@example.com" }));
  await waitUntilSynced();

  const writePaths = server.requests
    .slice(earlierRequestCount)
    .filter(({ method }) => method !== "GET")
    .map(({ path }) => path);
  expect(writePaths).toEqual(["/auth/login"]);
});

test("a confirmed removal erases the kept records", async () => {
  const { user, services } = await renderExpiredTokenWithUnsentEdit();

  await pressButton(user, "Remove");
  await pressButton(user, "Remove records");

  expect(getStoredText(services)).not.toMatch(/Marchetti|Appendectomy/);
  expect(screen.queryByText(/kept on this device/)).toBeNull();
});

test("a failed removal is reported", async () => {
  const { user, services } = await renderExpiredTokenWithUnsentEdit();
  services.keyValueStorage.setWritesFailing(true);

  await pressButton(user, "Remove");
  await pressButton(user, "Remove records");

  expect(screen.getByRole("alert")).toHaveTextContent(
    "Couldn’t remove the records. Try again.",
  );
});
