import { screen } from "@testing-library/react-native";

import { renderComponent } from "../../../dev/testing/render-component";
import { advanceTime } from "../../../dev/testing/advance-time";
import { Button } from "../button";
import { ToastOutlet } from "../toast-outlet";
import { useShowToast } from "../toast-provider";

function ToastExample({ toast }) {
  const showToast = useShowToast();
  return (
    <>
      <Button label="Show" onPress={() => showToast(toast)} />
      <ToastOutlet bottomOffset={0} />
    </>
  );
}

async function renderToast(toast) {
  const { user } = await renderComponent(<ToastExample toast={toast} />);
  await user.press(screen.getByRole("button", { name: "Show" }));
  return { user, message: screen.getByText(toast.message) };
}

test("Undo runs its handler and dismisses the toast", async () => {
  const onUndo = jest.fn();
  const { user, message } = await renderToast({ message: "Deleted", onUndo });

  await user.press(screen.getByRole("button", { name: "Undo" }));

  expect(onUndo).toHaveBeenCalledTimes(1);
  expect(message).not.toBeOnTheScreen();
});

test("a toast disappears after 5 seconds", async () => {
  const { message } = await renderToast({ message: "Profile saved" });

  await advanceTime(5_000);

  expect(message).not.toBeOnTheScreen();
});

test("a toast with Undo is still shown after 9 seconds", async () => {
  const { message } = await renderToast({
    message: "Deleted",
    onUndo: jest.fn(),
  });

  await advanceTime(9_000);

  expect(message).toBeOnTheScreen();
});
