import { screen } from "@testing-library/react-native";

import { buildListItem } from "../../../../dev/fakes/row-factories";
import { openScreen } from "../../../../dev/testing/render-app";
import { renderSettings } from "../../account/__tests__/render-settings";
import { pressButton } from "../../auth/__tests__/form-steps";

function getRow(title) {
  return screen.getByRole("button", { name: title });
}

test("a list's count leaves out archived and deleted items", async () => {
  const listItems = [{}, { archived: true }, { deleted: true }].map((state) =>
    buildListItem({ kind: "posture", ...state }),
  );

  await renderSettings({ rows: { listItems } });

  expect(getRow("Postures")).toHaveTextContent("Postures1");
});

test("loading the standard lists fills all three", async () => {
  const { user } = await renderSettings();

  await pressButton(user, "Load standard GPR lists");

  expect(getRow("Positions")).toHaveTextContent("Positions4");
  expect(getRow("Postures")).toHaveTextContent("Postures10");
  expect(getRow("Body areas")).toHaveTextContent("Body areas13");
});

test("a list's row opens that list", async () => {
  const { user } = await renderSettings();

  await pressButton(user, "Body areas");

  expect(screen.getByRole("tab", { name: /Body areas/ })).toBeSelected();
});

test("the app's version is shown", async () => {
  await renderSettings();

  expect(screen.getByText(/^Aplomb \d+\.\d+\.\d+$/)).toBeVisible();
});

test("the language follows the device by default", async () => {
  const { user } = await renderSettings();

  await pressButton(user, "Language");

  expect(screen.getByRole("radio", { checked: true })).toHaveTextContent(
    /^Same as device/,
  );
});

test("a chosen language survives a restart", async () => {
  const { user, restartApp } = await renderSettings();
  await pressButton(user, "Language");
  await user.press(screen.getByLabelText("English"));

  await restartApp();
  await openScreen("Language");

  expect(screen.getByRole("radio", { checked: true })).toHaveTextContent(
    "English",
  );
});
