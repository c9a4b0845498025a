import { screen } from "@testing-library/react-native";

export function getButton(
  name: string | RegExp,
): ReturnType<typeof screen.getByRole> {
  return screen.getByRole("button", { name });
}
