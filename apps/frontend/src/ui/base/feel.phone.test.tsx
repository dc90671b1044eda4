import { beforeEach, expect, jest, test } from "@jest/globals";
import { screen, userEvent } from "@testing-library/react-native";
import { impactAsync, notificationAsync, selectionAsync } from "expo-haptics";
import { SwitchRow, Tappable, Text } from "..";
import { renderInKit } from "../../../test/phone/renderInKit";

jest.mock("expo-haptics");

beforeEach(() => {
  jest.clearAllMocks();
});

test("a long press is felt once, and a tap is not", async () => {
  renderInKit(
    <Tappable onPress={jest.fn()} onMenu={jest.fn()}>
      <Text>Hello</Text>
    </Tappable>,
  );
  await userEvent.press(screen.getByText("Hello"));
  expect(impactAsync).not.toHaveBeenCalled();
  await userEvent.longPress(screen.getByText("Hello"));
  expect(impactAsync.mock.calls).toEqual([["medium"]]);
});

test("a switch ticks, and a failure to save it is felt as well as shown", async () => {
  const save = () => Promise.reject(new Error("No answer"));
  renderInKit(<SwitchRow title="Public" value={false} onChange={save} />);
  await userEvent.press(screen.getByRole("switch"));
  await screen.findByText(/Something went wrong/);
  expect(selectionAsync).toHaveBeenCalledTimes(1);
  expect(notificationAsync.mock.calls).toEqual([["error"]]);
});
