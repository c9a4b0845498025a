import { screen } from "@testing-library/react-native";

import { renderComponent } from "../../../dev/testing/render-component";
import { advanceTime } from "../../../dev/testing/advance-time";
import { Button } from "../button";

const SAVE_DURATION_MS = 1_000;

async function renderSlowButton() {
  const onPress = jest.fn(
    () => new Promise((resolve) => setTimeout(resolve, SAVE_DURATION_MS)),
  );
  const { user } = await renderComponent(
    <Button label="Save" onPress={onPress} />,
  );
  return {
    onPress,
    pressButton: () => user.press(screen.getByRole("button", { name: "Save" })),
  };
}

test("a second press is ignored while the first is pending", async () => {
  const { onPress, pressButton } = await renderSlowButton();

  await pressButton();
  await pressButton();

  expect(onPress).toHaveBeenCalledTimes(1);
});

test("a pending press marks the button as busy", async () => {
  const { pressButton } = await renderSlowButton();

  await pressButton();

  expect(screen.getByRole("button", { name: "Save" })).toBeBusy();
});

test("the button accepts a press again once the first has settled", async () => {
  const { onPress, pressButton } = await renderSlowButton();
  await pressButton();
  await advanceTime(SAVE_DURATION_MS);

  await pressButton();

  expect(onPress).toHaveBeenCalledTimes(2);
});
