import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { render, screen } from "@testing-library/react-native";

import { AndroidDatePicker } from "../android-date-picker";

jest.mock("@react-native-community/datetimepicker", () => ({
  DateTimePickerAndroid: {
    open: jest.fn(),
    dismiss: jest.fn(async () => true),
  },
}));

const openDialog = DateTimePickerAndroid.open as jest.Mock;

function renderPicker() {
  const props = {
    title: "Date",
    value: "2027-01-09",
    maximumDate: "2027-01-31",
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
  };
  render(<AndroidDatePicker {...props} />);
  return { props, dialog: openDialog.mock.lastCall[0] };
}

beforeEach(() => jest.clearAllMocks());

test("opens the dialog with local dates", () => {
  const { dialog } = renderPicker();

  expect(dialog).toMatchObject({
    mode: "date",
    value: new Date(2027, 0, 9, 12),
    maximumDate: new Date(2027, 0, 31, 12),
  });
});

test.each([0, 23])(
  "confirms the local date of a selection at hour %i",
  (hour) => {
    const { props, dialog } = renderPicker();

    dialog.onValueChange({}, new Date(2027, 0, 5, hour, 30));

    expect(props.onConfirm).toHaveBeenCalledWith("2027-01-05");
  },
);

test.each(["onDismiss", "onError"])("cancels on %s", (callbackName) => {
  const { props, dialog } = renderPicker();

  dialog[callbackName]();

  expect(props.onCancel).toHaveBeenCalledTimes(1);
});

test("uses a new callback without reopening the dialog", () => {
  const { props, dialog } = renderPicker();
  const onConfirm = jest.fn();

  screen.rerender(<AndroidDatePicker {...props} onConfirm={onConfirm} />);
  dialog.onValueChange({}, new Date(2027, 0, 5));

  expect(openDialog).toHaveBeenCalledTimes(1);
  expect(onConfirm).toHaveBeenCalledWith("2027-01-05");
});

test("closes the dialog when it unmounts", () => {
  renderPicker();

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith("date");
});
