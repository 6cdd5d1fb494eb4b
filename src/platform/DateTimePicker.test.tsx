import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { DateTimePicker } from "./DateTimePicker";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "NativeDateTimePicker",
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock("./device", () => ({ device: { getRegionalFormats: () => ({ uses24HourClock: true }) } }));

const IS_DIALOG = Platform.OS === "android";
const CHOSEN_TIME = new Date(2027, 0, 9, 19, 30);

function renderPicker() {
  jest.clearAllMocks();
  const handlers = { onChange: jest.fn(), onClose: jest.fn() };
  render(<DateTimePicker mode="time" value={new Date(2027, 0, 9)} {...handlers} />);
  return {
    ...handlers,
    nativeProps: IS_DIALOG ? DateTimePickerAndroid.open.mock.lastCall[0] : screen.root.props,
  };
}

it("reports the chosen time", () => {
  const { nativeProps, onChange } = renderPicker();

  nativeProps.onValueChange({}, CHOSEN_TIME);

  expect(onChange).toHaveBeenCalledWith(CHOSEN_TIME);
});

it("closes after a choice only as a dialog", () => {
  const { nativeProps, onClose } = renderPicker();

  nativeProps.onValueChange({}, CHOSEN_TIME);

  expect(onClose).toHaveBeenCalledTimes(IS_DIALOG ? 1 : 0);
});

it("dismisses a dialog on unmounting", () => {
  renderPicker();

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss.mock.calls).toEqual(IS_DIALOG ? [["time"]] : []);
});
