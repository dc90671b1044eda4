import { randomBytes, randomUUID } from "node:crypto";
import { systemClock } from "@bandstand/client";
import { afterEach, expect, it, jest } from "@jest/globals";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { runInAction } from "mobx";
import { AccessibilityInfo, ScrollView, TextInput } from "react-native";
import { withLock } from "../../platform/locks";
import { storage } from "../../platform/storage";
import { Profile } from "../../stores/Profile";
import { KitProvider } from "../../ui";
import "../../ui/dragged";
import { parseBody } from "../Markdown/parse";
import { ProfileScope } from "../Root/ProfileScope";
import { ShellContext } from "../Shell/useShell";
import { ConversationPane } from "./ConversationPane";

jest.mock(
  "@expensify/react-native-live-markdown/src/MarkdownTextInput",
  () => jest.requireActual("react-native").TextInput,
);
jest.mock("expo-router", () => ({
  useGlobalSearchParams: () => ({}),
  usePathname: () => "/",
}));
// Of all that is fetched after the first screen, only the sheets are needed here.
jest.mock("../../signedIn", () => jest.requireActual("../../ui/dragged"));
// Saving, recording and playback have native modules, and tests, of their own.
jest.mock("../../platform/saveFile", () => ({}));
jest.mock("../Attachments/MessageAttachments", () => ({
  MessageAttachments: () => null,
}));
jest.mock("../Attachments/AttachmentTray", () => ({
  AttachmentTray: () => null,
}));
jest.mock("../Attachments/VoiceRecorder", () => ({
  RecordButton: () => null,
  useVoiceRecording: () => ({}),
}));
// A body is looked up each time that its row is drawn, which makes this a count of redraws.
jest.mock("../Markdown/parse", () => ({
  parseBody: jest.fn(jest.requireActual("../Markdown/parse").parseBody),
}));

// React Native's stand-in for the input lacks this method.
TextInput.prototype.setSelection = jest.fn();

// Unused queries are kept for minutes, on timers that would hold the process open.
jest.useFakeTimers({ advanceTimers: true });

const person = (displayName) => ({
  id: randomUUID(),
  username: displayName.toLowerCase(),
  displayName,
  avatarUrl: null,
});
const [ada, ben] = [person("Ada"), person("Ben")];
const channel = { id: randomUUID(), serverId: randomUUID() };

const fromBen = (seq, body) => ({
  id: randomUUID(),
  conversationId: channel.id,
  serverId: channel.serverId,
  authorId: ben.id,
  seq,
  rev: seq,
  body,
  pinned: false,
  mentions: [],
  attachments: [],
  reactions: [],
  createdAt: "2027-01-07T12:00:00.000Z",
});

let profile;
afterEach(() => profile.lifetime.end());

const hear = (event) =>
  act(async () => runInAction(() => profile.events.emit([event])));

/** Ada's phone, in airplane mode, with these messages in memory. */
async function open(messages) {
  const reportError = (error) => {
    throw error;
  };
  const services = {
    storage,
    secrets: {
      get: async () => JSON.stringify({ accessToken: "a", refreshToken: "r" }),
    },
    fetch: () => Promise.reject(new TypeError("No network")),
    withLock,
    randomBytes,
    reportError,
    clock: systemClock,
  };
  profile = new Profile(services, {
    id: randomUUID(),
    host: "https://host.test",
    user: ada,
  });
  runInAction(() =>
    Object.assign(profile.link, { hasNetwork: false, state: "lost" }),
  );
  profile.people.add({ users: [ben], members: [] });
  profile.conversations.get(channel).startFrom({
    messages,
    quoted: [],
    hasOlder: false,
    hasNewer: false,
    rev: messages.length,
  });

  render(
    <KitProvider themeId="lamplight" textScale={1}>
      <ProfileScope profile={profile}>
        <ShellContext value={{ isCentreVisible: true }}>
          <ConversationPane
            conversation={channel}
            placeholder="Message #general"
          />
        </ShellContext>
      </ProfileScope>
    </KitProvider>,
  );
  fireEvent(screen.UNSAFE_getByType(ScrollView), "layout", {
    nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 700 } },
  });
  await screen.findByText(messages[0].body);
}

it("a long press leads to a reply, which waits in sight while offline", async () => {
  const question = fromBen(1, "Coming?");
  await open([question]);
  await act(async () => fireEvent(screen.getByText("Coming?"), "longPress"));
  fireEvent.press(screen.getByRole("menuitem", { name: "Reply" }));
  await screen.findByText("Replying to Ben");

  fireEvent.changeText(screen.getByLabelText("Message #general"), "On my way");
  fireEvent.press(screen.getByRole("button", { name: "Send" }));
  await screen.findByText("Pending, waiting for a connection");
  expect(profile.outbox.items).toMatchObject([
    { body: "On my way", replyToId: question.id },
  ]);
  expect(screen.getByLabelText("Message #general")).toHaveDisplayValue("");
});

it("an event redraws only the row that it changes, and a new message is spoken", async () => {
  const messages = ["One", "Two", "Three"].map((body, index) =>
    fromBen(index + 1, body),
  );
  await open(messages);
  const redrawnBy = async (event) => {
    parseBody.mockClear();
    await hear({ conversationId: channel.id, userId: ben.id, ...event });
    return [...new Set(parseBody.mock.calls.flat())];
  };

  expect(await redrawnBy({ type: "typing" })).toEqual([]);
  expect(screen.getByText("Ben is typing…")).toBeOnTheScreen();
  const reactions = [{ emoji: "👍", count: 1, userIds: [ben.id] }];
  expect(
    await redrawnBy({
      type: "reaction.update",
      messageId: messages[1].id,
      reactions,
      prevRev: 3,
      rev: 4,
    }),
  ).toEqual(["Two"]);
  expect(
    await redrawnBy({
      type: "message.new",
      message: fromBen(5, "Four"),
      prevRev: 4,
    }),
  ).toEqual(["Four"]);
  expect(screen.getByText("Four")).toBeOnTheScreen();
  expect(
    AccessibilityInfo.announceForAccessibilityWithOptions,
  ).toHaveBeenCalledWith("Ben: Four", { queue: true });
});
