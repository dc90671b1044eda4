import { Refusal, ERRORS } from "@bandstand/protocol";
import { expect, jest, test } from "@jest/globals";
import {
  act,
  fireEvent,
  screen,
  userEvent,
} from "@testing-library/react-native";
import { Avatar, Button, Screen, Select, SwitchRow, Text, TextField } from "..";
import { Slider } from "../dragged";
import { renderInKit } from "../../../test/phone/renderInKit";

test("text follows the size setting, and wraps further when it is large", () => {
  renderInKit(
    <Screen scroll>
      <Text lines={1}>Hello</Text>
    </Screen>,
    { textScale: 1.5 },
  );
  expect(screen.getByText("Hello")).toHaveStyle({ fontSize: 24 });
  expect(screen.getByText("Hello").props.numberOfLines).toBeGreaterThan(1);
});

test("italics inside bold text use the face that is both", () => {
  renderInKit(
    <Text weight="bold">
      very <Text italic>steep</Text>
    </Text>,
  );
  expect(screen.getByText("steep")).toHaveStyle({
    fontFamily: "Rubik_700Bold_Italic",
  });
});

test("a button ignores presses while it works, and shows a failure", async () => {
  let fail;
  const save = jest.fn(() => new Promise((_, reject) => (fail = reject)));
  renderInKit(<Button label="Save" onPress={save} />);
  const button = screen.getByRole("button", { name: "Save" });
  await userEvent.press(button);
  await userEvent.press(button);
  expect(save).toHaveBeenCalledTimes(1);
  expect(button).toBeBusy();

  await act(async () => fail(new Refusal("email_invalid")));
  expect(button).not.toBeBusy();
  expect(screen.getByText(ERRORS.email_invalid.message)).toBeOnTheScreen();
});

test("a whole row toggles its switch", async () => {
  const onChange = jest.fn();
  renderInKit(<SwitchRow title="Sounds" value={false} onChange={onChange} />);
  await userEvent.press(
    screen.getByRole("switch", { name: "Sounds", checked: false }),
  );
  expect(onChange).toHaveBeenCalledWith(true);
});

test("a secret can be shown", async () => {
  renderInKit(
    <TextField secret label="Password" value="x" onChange={jest.fn()} />,
  );
  expect(screen.getByLabelText("Password")).toHaveProp("secureTextEntry", true);
  await userEvent.press(
    screen.getByRole("button", { name: "Show what I typed" }),
  );
  expect(screen.getByLabelText("Password")).toHaveProp(
    "secureTextEntry",
    false,
  );
});

test("a screen reader steps a slider, but not past its end", () => {
  const onChange = jest.fn();
  renderInKit(
    <Slider
      label="Size"
      min={0.8}
      max={1.6}
      step={0.1}
      value={1.6}
      onChange={onChange}
    />,
  );
  for (const actionName of ["increment", "decrement"]) {
    fireEvent(screen.getByRole("slider"), "accessibilityAction", {
      nativeEvent: { actionName },
    });
  }
  expect(onChange.mock.calls).toEqual([[1.5]]);
});

test("a select offers its choices in a sheet, which closes on a pick", async () => {
  const onChange = jest.fn();
  const options = [
    { value: 1, label: "A day" },
    { value: 7, label: "A week" },
  ];
  renderInKit(
    <Select label="Expiry" options={options} value={1} onChange={onChange} />,
  );
  await userEvent.press(screen.getByRole("button", { name: "Expiry: A day" }));
  await userEvent.press(screen.getByRole("radio", { name: "A week" }));
  expect(onChange).toHaveBeenCalledWith(7);
  expect(screen.queryByRole("radio")).toBeNull();
});

test("an avatar without a picture shows initials, and speaks its presence", () => {
  renderInKit(<Avatar id="1" name=" maya 🌲 okafor" presence="idle" />);
  expect(
    screen.getByText("M🌲", { includeHiddenElements: true }),
  ).toBeOnTheScreen();
  expect(screen.getByRole("img", { name: "Idle" })).toBeOnTheScreen();
});
