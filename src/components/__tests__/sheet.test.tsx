import { screen } from "@testing-library/react-native";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { AccessibilityInfo, Platform } from "react-native";

import { advanceTime } from "../../../dev/testing/advance-time";
import { renderComponent } from "../../../dev/testing/render-component";
import { ActionSheet } from "../action-sheet";
import { ConfirmationSheet } from "../confirmation-sheet";
import { Text } from "../text";

function SheetExample() {
  const [openSheet, setOpenSheet] = useState("actions");
  const closeSheet = () => setOpenSheet(null);
  return (
    <>
      <Text>Screen content</Text>
      {openSheet === "actions" && (
        <ActionSheet
          title="Session"
          actions={[
            {
              label: "Delete session",
              icon: Trash,
              onPress: () => setOpenSheet("confirmation"),
            },
          ]}
          onClose={closeSheet}
        />
      )}
      {openSheet === "confirmation" && (
        <ConfirmationSheet
          title="Delete this session?"
          message="This is permanent."
          confirmLabel="Delete"
          onConfirm={closeSheet}
          onCancel={closeSheet}
        />
      )}
    </>
  );
}

afterEach(() => jest.restoreAllMocks());

test("an open sheet hides the screen from the screen reader", async () => {
  await renderComponent(<SheetExample />);

  expect(
    screen.getByText("Screen content", { includeHiddenElements: true }),
  ).not.toBeVisible();
});

test("an opened sheet moves screen reader focus to its title", async () => {
  const sendEvent = jest
    .spyOn(AccessibilityInfo, "sendAccessibilityEvent")
    .mockClear();
  await renderComponent(<SheetExample />);

  await advanceTime(1_000);

  expect(
    sendEvent.mock.calls.map(([element, eventType]) => [
      element.props.children,
      eventType,
    ]),
  ).toEqual([["Session", "focus"]]);
});

test("Close returns to the screen", async () => {
  const { user } = await renderComponent(<SheetExample />);

  await user.press(screen.getByRole("button", { name: "Close" }));

  expect(screen.getByText("Screen content")).toBeVisible();
});

test("an action can replace its sheet with another", async () => {
  const { user } = await renderComponent(<SheetExample />);

  await user.press(screen.getByRole("button", { name: "Delete session" }));

  expect(
    screen.getByRole("heading", { includeHiddenElements: true }),
  ).toHaveTextContent("Delete this session?");
});

test("Android's back button closes the sheet", async () => {
  const { user } = await renderComponent(<SheetExample />);
  jest.replaceProperty(Platform, "OS", "android");
  await user.press(screen.getByRole("button", { name: "Delete session" }));

  await user.goBack();

  expect(screen.getByText("Screen content")).toBeVisible();
});
