import { screen } from "@testing-library/react-native";

import { buildProfile } from "../../../../dev/fakes/row-factories";
import { applyExternalChange } from "../../../../dev/testing/advance-time";
import {
  fillFields,
  pressButton,
  queryHeading,
} from "../../auth/__tests__/form-steps";
import { renderSettings } from "./render-settings";

async function renderProfileForm() {
  const app = await renderSettings();
  await pressButton(app.user, /Add your name/);
  return app;
}

test("a saved profile reaches the server, trimmed", async () => {
  const { user, account, waitUntilSynced } = await renderProfileForm();
  await fillFields({
    Name: " Ana Costa ",
    Practice: "Clínica Prumo",
    "Registration number": "OF 1234",
    Phone: "+351 555 0100",
    Email: "ana@example.com ",
    Address: "Rua Nova 1\nLisboa",
  });

  await pressButton(user, "Save");
  await waitUntilSynced();

  expect(account.getRows().profiles).toMatchObject([
    {
      name: "Ana Costa",
      practiceName: "Clínica Prumo",
      registrationNumber: "OF 1234",
      phone: "+351 555 0100",
      email: "ana@example.com",
      address: "Rua Nova 1\nLisboa",
    },
  ]);
});

test("a saved name heads Settings", async () => {
  const { user } = await renderProfileForm();
  await fillFields({ Name: "Ana Costa" });

  await pressButton(user, "Save");

  expect(screen.getByRole("button", { name: /Ana Costa/ })).toBeVisible();
});

test("saving keeps a field that another device changed meanwhile", async () => {
  const { user, account, waitUntilSynced } = await renderProfileForm();
  await fillFields({ Name: "Ana Costa" });
  await applyExternalChange(() =>
    account.seedRows({
      profiles: [buildProfile({ id: account.user.id, phone: "555 0100" })],
    }),
  );

  await pressButton(user, "Save");
  await waitUntilSynced();

  expect(account.getRows().profiles).toMatchObject([
    { name: "Ana Costa", phone: "555 0100" },
  ]);
});

test.each([
  ["Email", "ana@", "Enter an email address, such as name@example.com."],
  ["Name", "a".repeat(61), "Use at most 60 characters."],
])("an invalid %s shows its error", async (label, text, expectedMessage) => {
  const { user } = await renderProfileForm();
  await fillFields({ [label]: text });

  await pressButton(user, "Save");

  expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
});

test("going back with typed text asks first", async () => {
  const { user } = await renderProfileForm();
  await fillFields({ Name: "Ana Costa" });

  await user.goBack();

  expect(queryHeading("Discard changes?")).toBeVisible();
});

test("a failed save keeps the form open", async () => {
  const { user, services } = await renderProfileForm();
  await fillFields({ Name: "Ana Costa" });
  services.keyValueStorage.setWritesFailing(true);

  await pressButton(user, "Save");

  expect(screen.getByRole("alert")).toHaveTextContent(/Couldn’t save/);
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Ana Costa");
});
