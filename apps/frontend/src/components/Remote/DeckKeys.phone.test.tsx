import { expect, jest, test } from "@jest/globals";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { renderInKit } from "../../../test/phone/renderInKit";
import { StudioRows } from "../Studio/mounts";
import { DeckKeys } from "./DeckKeys";

const deck = {
  scenes: ["Main", "Interval"].map((name) => ({ id: name, name })),
  activeSceneId: "Main",
  isMuted: true,
  recordingSince: null,
};
const key = (name: string) => screen.getByRole("button", { name });

async function pressKeys(disabled: boolean) {
  const onPress = jest.fn(async () => undefined);
  await renderInKit(
    <DeckKeys
      deck={deck}
      disabled={disabled}
      now={Date.now}
      onPress={onPress}
    />,
  );
  for (const name of ["Interval", "Unmute mic"])
    await act(async () => fireEvent.press(key(name)));
  return onPress.mock.calls.flat();
}

test("a key asks for a state, and lights only once the desktop reports it", async () => {
  expect(await pressKeys(false)).toEqual([
    { kind: "scene", sceneId: "Interval" },
    { kind: "mute", on: false },
  ]);
  expect(key("Main")).toBeSelected();
  expect(key("Interval")).not.toBeSelected();
});

test("a greyed deck sends nothing, and claims no scene", async () => {
  expect(await pressKeys(true)).toEqual([]);
  expect(key("Main")).not.toBeSelected();
});

test("a phone is offered the deck and the camera, and not the studio", async () => {
  await renderInKit(<StudioRows />);
  expect(
    screen.getAllByRole("link", { name: /Stream Deck|Phone Camera/ }),
  ).toHaveLength(2);
  expect(screen.queryByText("Studio")).toBeNull();
});
