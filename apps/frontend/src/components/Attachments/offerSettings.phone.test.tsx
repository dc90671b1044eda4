import { Refusal } from "@bandstand/protocol";
import { afterEach, expect, jest, test } from "@jest/globals";
import { screen, userEvent } from "@testing-library/react-native";
import { Linking } from "react-native";
import { renderInKit } from "../../../test/phone/renderInKit";
import { describeError } from "../../i18n";
import { Button, openMenu } from "../../ui";
import { attachMenu } from "./attachMenu";
import { offerSettings } from "./offerSettings";

jest.mock("expo-image-picker", () => ({
  ...jest.requireActual("expo-image-picker"),
  requestCameraPermissionsAsync: async () => ({ granted: false }),
}));
afterEach(() => jest.clearAllMocks());

const REASON = describeError(new Refusal("camera_not_allowed"));
const press = async (words: string) =>
  userEvent.press(await screen.findByText(words));

async function takePhoto(look?: { textScale: number }) {
  const profile = { files: { staging: { roomIn: () => 10 } } };
  const groups = [attachMenu(profile, { id: "general" })];
  renderInKit(
    <Button
      label="Add"
      onPress={() => openMenu({ title: "Attach", groups })}
    />,
    look,
  );
  await press("Add");
  await press("Take a photo");
  return screen.findByText(REASON);
}

test("a refused camera says why, and leads to the system's settings", async () => {
  await takePhoto();
  await press("Open settings");
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test("the question follows the text size, and can be declined", async () => {
  expect(await takePhoto({ textScale: 1.6 })).toHaveStyle({
    fontSize: 16 * 1.6,
  });
  await press("Cancel");
  expect(Linking.openSettings).not.toHaveBeenCalled();
});

test("any other failure is passed on", async () => {
  const failure = new Refusal("offline");
  await expect(offerSettings(failure)).rejects.toBe(failure);
});
