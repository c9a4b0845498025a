import { fireEvent, screen } from "@testing-library/react-native";

import { applyExternalChange } from "../../../../dev/testing/advance-time";

export async function fillFields(textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) {
    const field = screen.getByLabelText(label);
    await applyExternalChange(() => fireEvent.changeText(field, text));
  }
}

export function pressButton(user, name) {
  return user.press(screen.getByRole("button", { name }));
}

export async function submitSignIn(user, { email, password }) {
  await fillFields({ Email: email, Password: password });
  await pressButton(user, "Sign in");
}

export function queryHeading(name) {
  return screen.queryByRole("heading", { name });
}

export function disconnectDevice({ networkStatus }) {
  networkStatus.setOnline(false);
}
