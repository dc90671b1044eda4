import { afterEach, expect, jest, test } from "@jest/globals";
import { act, screen, userEvent, waitFor } from "@testing-library/react-native";
import { useState } from "react";
import { BackHandler } from "react-native";
import {
  closeOverlays,
  confirm,
  openMenu,
  openSheet,
  Tappable,
  Text,
  TextField,
  toast,
} from "..";
import { renderInKit } from "../../../test/phone/renderInKit";

afterEach(() => {
  jest.useRealTimers();
});

function Draft() {
  const [text, setText] = useState("");
  return <TextField label="Draft" value={text} onChange={setText} />;
}

test("a long press opens a menu of the allowed actions", async () => {
  const reply = jest.fn();
  const groups = [[{ label: "Reply", onPress: reply }], [false]];
  renderInKit(
    <Tappable onMenu={(anchor) => openMenu({ anchor, groups })}>
      <Text>Hello</Text>
    </Tappable>,
  );
  await userEvent.longPress(screen.getByText("Hello"));
  await userEvent.press(screen.getByRole("menuitem"));
  await waitFor(() => expect(reply).toHaveBeenCalledTimes(1));
  expect(screen.queryByRole("menuitem")).toBeNull();
});

test("Back returns to the page behind as it was left, and then closes", async () => {
  const listen = jest.spyOn(BackHandler, "addEventListener");
  const pressBack = () => act(() => void listen.mock.lastCall[1]());
  renderInKit(<Text>Home</Text>);
  let sheet;
  act(
    () =>
      void (sheet = openSheet({ title: "First", content: () => <Draft /> })),
  );
  await userEvent.type(screen.getByLabelText("Draft"), "kept");
  act(() => sheet.push({ title: "Second", content: () => null }));
  expect(screen.queryByLabelText("Draft")).toBeNull();

  pressBack();
  expect(screen.getByLabelText("Draft")).toHaveDisplayValue("kept");
  pressBack();
  expect(screen.queryByText("First")).toBeNull();
});

test("a question is answered yes only by its own button", async () => {
  renderInKit(<Text>Home</Text>);
  let answer;
  const ask = () =>
    act(
      () => void (answer = confirm({ title: "Leave?", confirmLabel: "Leave" })),
    );
  ask();
  expect(screen.queryByText("Home")).toBeNull();
  await userEvent.press(screen.getByRole("button", { name: "Leave" }));
  expect(await answer).toBe(true);

  ask();
  act(closeOverlays);
  expect(await answer).toBe(false);
});

test("a repeated toast shows once, for its full time again", () => {
  // React schedules its own work with these, and the next test needs it finished.
  jest.useFakeTimers({
    doNotFake: ["queueMicrotask", "nextTick", "setImmediate", "performance"],
  });
  renderInKit(<Text>Home</Text>);
  for (let repeat = 0; repeat < 2; repeat++) {
    act(() => toast.success("Copied"));
    expect(screen.getAllByText("Copied")).toHaveLength(1);
    act(() => jest.advanceTimersByTime(3000));
  }
  expect(screen.getByText("Copied")).toBeOnTheScreen();
  act(() => jest.advanceTimersByTime(500));
  expect(screen.queryByText("Copied")).toBeNull();
});

test("a bare sheet draws its content and no header", () => {
  renderInKit(<Text>Home</Text>);
  act(
    () =>
      void openSheet({
        bare: true,
        title: "Viewer",
        content: () => <Text>Picture</Text>,
      }),
  );
  expect(screen.getByText("Picture")).toBeOnTheScreen();
  expect(screen.queryByText("Viewer")).toBeNull();
});
