import { expect, jest, test } from "@jest/globals";
import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { renderInKit } from "../../../test/phone/renderInKit";
import { PeriodFields } from "./TimeFields";

/** What the system's picker is given: in place on iOS, and on opening its dialog on Android. */
function pickerFor(label: RegExp) {
  const control = screen.getByLabelText(label);
  if (Platform.OS === "ios") return control.props;
  fireEvent.press(control);
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

function renderPeriod() {
  const start = { value: "2027-03-28T19:00", onChange: jest.fn() };
  const end = { value: "2027-03-28T22:00", onChange: jest.fn() };
  renderInKit(<PeriodFields start={start} end={end} />);
  return { start, end };
}

test("a picked time arrives as the clock face showed it, and takes the end along", () => {
  const { start, end } = renderPeriod();
  const picker = pickerFor(/^Starts: time/);
  expect(picker).toMatchObject({ mode: "time", timeZoneName: "UTC" });
  expect(picker.value.getUTCHours()).toBe(19);

  picker.onValueChange({}, new Date("2000-01-01T01:30:00Z"));
  expect(start.onChange).toHaveBeenCalledWith("2027-03-28T01:30");
  expect(end.onChange).toHaveBeenCalledWith("2027-03-28T04:30");
});

test("a picked end date keeps its time, and leaves the start alone", () => {
  const { start, end } = renderPeriod();
  pickerFor(/^Ends: date/).onValueChange({}, new Date("2027-04-02T00:00:00Z"));
  expect(end.onChange).toHaveBeenCalledWith("2027-04-02T22:00");
  expect(start.onChange).not.toHaveBeenCalled();
});
