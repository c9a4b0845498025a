import { fireEvent, screen } from "@testing-library/react-native";

import { renderComponent } from "../../../dev/testing/render-component";
import { IosDatePicker } from "../ios-date-picker";

async function renderPicker() {
  const props = {
    title: "Start date",
    value: "2027-01-09",
    maximumDate: "2027-01-31",
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
  };
  const { user } = await renderComponent(<IosDatePicker {...props} />);
  return { props, user };
}

function getNativeCalendar() {
  return screen.UNSAFE_getByProps({ displayIOS: "inline" });
}

function selectDate(date: Date) {
  fireEvent(getNativeCalendar(), "change", {
    nativeEvent: { timestamp: date.getTime() },
  });
}

test("shows the calendar with local dates under the title", async () => {
  await renderPicker();

  expect(screen.getByRole("heading", { name: "Start date" })).toBeOnTheScreen();
  expect(getNativeCalendar().props).toMatchObject({
    date: new Date(2027, 0, 9, 12).getTime(),
    maximumDate: new Date(2027, 0, 31, 12).getTime(),
  });
});

test.each([0, 23])(
  "Done confirms the local date of a selection at hour %i",
  async (hour) => {
    const { props, user } = await renderPicker();

    selectDate(new Date(2027, 0, 5, hour, 30));
    await user.press(screen.getByRole("button", { name: "Done" }));

    expect(props.onConfirm.mock.calls).toEqual([["2027-01-05"]]);
  },
);

test("Close discards the selection", async () => {
  const { props, user } = await renderPicker();

  selectDate(new Date(2027, 0, 5));
  await user.press(screen.getByRole("button", { name: "Close" }));

  expect(props.onCancel).toHaveBeenCalledTimes(1);
  expect(props.onConfirm).not.toHaveBeenCalled();
});
