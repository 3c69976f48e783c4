import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";

import { DateTimePicker } from "./DateTimePicker";
import { testOnPlatform } from "../../test/support/platformTests";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.requireActual("react-native").View,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
}));

const PICKED_VALUE = new Date(2027, 0, 20);
const CHANGE_EVENT = { nativeEvent: { timestamp: PICKED_VALUE.getTime(), utcOffset: 0 } };

function createProps() {
  const callbacks = { onChange: jest.fn(), onDialogClose: jest.fn() };
  return {
    mode: "date",
    label: "Date",
    value: new Date(2027, 0, 9),
    colorScheme: "light",
    ...callbacks,
  } as const;
}

function getDialogOptions() {
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];
}

beforeEach(() => jest.clearAllMocks());

testOnPlatform("ios", "the inline picker reports a change and stays open", async () => {
  const props = createProps();
  render(<DateTimePicker {...props} />);

  fireEvent(screen.getByLabelText("Date"), "valueChange", CHANGE_EVENT, PICKED_VALUE);

  expect(props.onChange).toHaveBeenCalledWith(PICKED_VALUE);
  expect(props.onDialogClose).not.toHaveBeenCalled();
});

testOnPlatform("android", "a render does not reopen the dialog", async () => {
  render(<DateTimePicker {...createProps()} />);

  screen.rerender(<DateTimePicker {...createProps()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

testOnPlatform("android", "confirming the dialog calls the latest callbacks", async () => {
  const latestProps = createProps();
  render(<DateTimePicker {...createProps()} />);
  screen.rerender(<DateTimePicker {...latestProps} />);

  getDialogOptions()?.onValueChange?.(CHANGE_EVENT, PICKED_VALUE);

  expect(latestProps.onChange).toHaveBeenCalledWith(PICKED_VALUE);
  expect(latestProps.onDialogClose).toHaveBeenCalledTimes(1);
});

testOnPlatform("android", "cancelling the dialog closes it without a change", async () => {
  const props = createProps();
  render(<DateTimePicker {...props} />);

  getDialogOptions()?.onDismiss?.();

  expect(props.onChange).not.toHaveBeenCalled();
  expect(props.onDialogClose).toHaveBeenCalledTimes(1);
});
