import { screen } from "@testing-library/react-native";

import { buildPatient } from "../../../dev/fakes/row-factories";
import { applyExternalChange } from "../../../dev/testing/advance-time";
import { renderSignedInApp } from "../../../dev/testing/render-app";

test("AC10: notes edited offline sync on reconnection, and the banner clears", async () => {
  const { user, account, services, waitUntilSynced } = await renderSignedInApp({
    rows: { patients: [buildPatient()] },
  });
  await applyExternalChange(() => services.networkStatus.setOnline(false));
  await user.press(screen.getByRole("button", { name: /Giulia Marchetti/ }));
  await user.press(screen.getByRole("button", { name: "Edit" }));
  await user.paste(screen.getByLabelText("Notes"), "Prefers mornings");
  await user.press(screen.getByRole("button", { name: "Save" }));
  expect(screen.getByText("Offline – changes will sync")).toBeOnTheScreen();
  expect(account.getRows().patients).toMatchObject([{ notes: "" }]);

  await applyExternalChange(() => services.networkStatus.setOnline(true));
  await waitUntilSynced();

  expect(account.getRows().patients).toMatchObject([
    { notes: "Prefers mornings" },
  ]);
  expect(screen.queryByText("Offline – changes will sync")).toBeNull();
});
