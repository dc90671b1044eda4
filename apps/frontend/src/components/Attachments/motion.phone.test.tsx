import { expect, jest, test } from "@jest/globals";
import { act, screen } from "@testing-library/react-native";
import { Image } from "expo-image";
import { AccessibilityInfo } from "react-native";
import { makeMutable, withTiming } from "react-native-reanimated";
import { renderInKit } from "../../../test/phone/renderInKit";
import { AttachmentList } from "./AttachmentList";
import { Emoji } from "../Emoji/Emoji";
import { ProfileContext } from "../../contexts/profile";

jest.mock("./useSource", () => ({
  useSource: ({ id }) => ({ data: `https://host.test/${id}` }),
}));
// Native modules that attachments import, and that cannot load under Node.
jest.mock("expo-media-library", () => ({}));
jest.mock("expo-video", () => ({}));
// Reanimated remarks on each change of its setting.
jest.spyOn(console, "warn").mockImplementation(() => undefined);

const profile = {
  link: { isOffline: false },
  files: { sources: { artAddress: (id) => `https://host.test/${id}` } },
};
const attachments = ["gif", "sticker"].map((kind) => ({
  id: kind,
  kind,
  name: kind,
  mime: "image/webp",
  bytes: 900,
}));

function askForLessMotion(isReduced: boolean) {
  const [, listener] = AccessibilityInfo.addEventListener.mock.calls.findLast(
    ([event]) => event === "reduceMotionChanged",
  );
  act(() => listener(isReduced));
}

test("a playing GIF, sticker and emoji stop when less motion is asked for, and go on afterwards", () => {
  renderInKit(
    <ProfileContext value={profile}>
      <AttachmentList attachments={attachments} />
      <Emoji emoji="<:tent:7d0c5a52-6f0e-4c0b-9a52-0a1b2c3d4e5f>" size={20} />
    </ProfileContext>,
  );
  const pictures = () => screen.UNSAFE_getAllByType(Image);
  const playing = () => pictures().map(({ props }) => props.autoplay ?? true);
  const before = pictures().map(({ instance }) => instance);
  expect(playing()).toEqual([true, true, true]);

  askForLessMotion(true);
  expect(playing()).toEqual([false, false, false]);
  // The native view reads `autoplay` only as it loads, so each must be a new one.
  expect(pictures().some(({ instance }) => before.includes(instance))).toBe(
    false,
  );

  askForLessMotion(false);
  expect(playing()).toEqual([true, true, true]);
});

test("slides and springs follow the setting when it changes", () => {
  jest.useFakeTimers();
  function shareAfterAMoment() {
    const share = makeMutable(0);
    share.set(withTiming(1, { duration: 1000 }));
    jest.advanceTimersByTime(50);
    return share.get();
  }
  renderInKit(<></>);
  expect(shareAfterAMoment()).toBeLessThan(1);
  askForLessMotion(true);
  expect(shareAfterAMoment()).toBe(1);
  askForLessMotion(false);
  expect(shareAfterAMoment()).toBeLessThan(1);
});
