import { expect, jest, test } from "@jest/globals";
import { act, screen, userEvent } from "@testing-library/react-native";
import { observable, runInAction } from "mobx";
import { renderInKit } from "../../../test/phone/renderInKit";
import { ProfileContext } from "../../contexts/profile";
import { MiniPlayer } from "./MiniPlayer";
import { returnToCall } from "./openCallScreen";

jest.mock("./openCallScreen", () => ({ returnToCall: jest.fn() }));
jest.mock("./openParticipant", () => ({}));
jest.mock("./place", () => ({ nameOf: () => "Campfire" }));
jest.mock("react-native-webrtc", () => ({
  RTCView: "RTCView",
  MediaStream: jest.fn(() => ({ toURL: () => "stream", release: jest.fn() })),
}));

const profile = { people: { get: (name) => ({ name }) } };

test("the small player prefers what was enlarged, then a screen, and leads back or closes", async () => {
  const sent = observable.set<string>();
  const session = observable({
    others: ["Ada", "Ben"].map((name) => ({ seatId: name, userId: name })),
    focus: undefined,
    pictureOf: ({ seatId, source }) =>
      sent.has(`${seatId} ${source}`) ? source : undefined,
  });
  const change = (work) => act(() => void runInAction(work));
  const shown = () =>
    screen.UNSAFE_queryByType("RTCView")?.props.accessibilityLabel;
  renderInKit(
    <ProfileContext value={profile}>
      <MiniPlayer session={session} isAboveDock />
    </ProfileContext>,
  );
  expect(shown()).toBeUndefined();

  change(() => sent.add("Ada camera"));
  expect(shown()).toBe("Ada's camera");
  change(() => sent.add("Ben screen"));
  expect(shown()).toBe("Ben's screen");
  change(() => (session.focus = { seatId: "Ada", source: "camera" }));
  expect(shown()).toBe("Ada's camera");

  await userEvent.press(screen.getByLabelText("Return to Campfire"));
  expect(returnToCall).toHaveBeenCalledWith(session, false);
  await userEvent.press(screen.getByLabelText("Close"));
  expect(shown()).toBeUndefined();
});
