import { screen, within } from "@testing-library/react-native";

import { getButton } from "../../../dev/testing/queries";
import { renderSignedInApp } from "../../../dev/testing/render-app";
import {
  pressButtons,
  renderWithPatient,
} from "../../features/images/__tests__/render-images";

test("AC2: a patient added with a camera photo appears in the list with the photo", async () => {
  const { user, services } = await renderSignedInApp();
  const [addButton] = screen.getAllByRole("button", { name: "Add patient" });

  await user.press(addButton!);
  await user.paste(screen.getByLabelText("First name"), "Ana");
  await user.paste(screen.getByLabelText("Last name"), "Silva");
  await pressButtons(user, "Add photo", "Take photo", "Save");
  await user.goBack();

  const photo = within(getButton(/Ana Silva/)).getByRole("img", {
    name: "Photo of Ana Silva",
  });
  expect(screen.getByRole("heading", { name: "Patients" })).toBeOnTheScreen();
  expect(services.fileStorage.files.has(photo.props.source.uri)).toBe(true);
});

test("AC12: a denied photo permission shows an explanation with a settings link", async () => {
  const { user, services } = await renderWithPatient();
  services.permissions.setAccess("gallery", "denied");
  await user.press(getButton(/Ana Silva/));

  await pressButtons(user, "Add image", "Choose from gallery");
  expect(screen.getByText(/^Aplomb needs your permission/)).toBeOnTheScreen();

  await pressButtons(user, "Open settings");
  expect(services.permissions.getSettingsOpenCount()).toBe(1);
  expect(getButton("Add image")).toBeEnabled();
});
