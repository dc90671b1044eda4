import { randomUUID } from "node:crypto";
import { ALL_PERMISSIONS, inviteAppLink } from "@bandstand/protocol";
import { expect, jest, test } from "@jest/globals";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { BackHandler, Platform } from "react-native";
import { renderApp } from "../../../test/phone/renderApp";
import { goTo } from "./goTo";

const CLUB = "https://club.example.test";
const WORK = "https://work.example.test";
const CODE = "k7m2p9qx";
const NOW = "2027-01-01T00:00:00.000Z";
const PATIENTLY = { timeout: 5000 };

/** A host on which Maya has an account and an invite to a server. */
function hostAt(url: string) {
  const [userId, serverId, channelId] = [
    randomUUID(),
    randomUUID(),
    randomUUID(),
  ];
  const user = {
    id: userId,
    username: "maya",
    displayName: "Maya",
    avatarUrl: null,
  };
  const server = {
    id: serverId,
    name: "Hiking Crew",
    description: "",
    iconUrl: null,
    ownerId: randomUUID(),
    isPublic: false,
    category: null,
    joinsPaused: false,
    memberCount: 2,
    rev: 1,
    createdAt: NOW,
    channels: [
      {
        id: channelId,
        serverId,
        type: "text",
        name: "general",
        topic: "",
        categoryId: null,
        position: 0,
        overrides: [],
        slowModeSec: 0,
      },
    ],
    categories: [],
    roles: [
      {
        id: randomUUID(),
        serverId,
        kind: "everyone",
        name: "@everyone",
        color: "",
        position: 0,
        permissions: ALL_PERMISSIONS,
      },
    ],
    threads: [],
    me: {
      serverId,
      userId,
      roleIds: [],
      nickname: null,
      timeoutUntil: null,
      joinedAt: NOW,
    },
  };
  const answers = {
    [`POST ${url}/api/auth/login`]: {
      userId,
      deviceId: randomUUID(),
      accessToken: "access",
      refreshToken: "refresh",
    },
    [`GET ${url}/api/users/me`]: {
      ...user,
      email: null,
      bio: "",
      locale: "en",
      theme: null,
      textScale: 1,
      plan: "free",
      identityPublicKey: null,
    },
    [`GET ${url}/api/invites/${CODE}`]: {
      server,
      inviter: { ...user, displayName: "Omar" },
    },
    [`POST ${url}/api/invites/${CODE}/accept`]: server,
  };
  return { answers, path: `/servers/${serverId}` };
}

const find = (role: string, name: string | RegExp) =>
  screen.findByRole(role, { name }, PATIENTLY);

async function press(name: string) {
  const button = await find("button", name);
  await act(async () => fireEvent.press(button));
}

async function signIn(host?: string) {
  const field = await screen.findByLabelText("Host", {}, PATIENTLY);
  if (host !== undefined) fireEvent.changeText(field, host);
  fireEvent.changeText(screen.getByLabelText("Email"), "maya@example.test");
  fireEvent.changeText(screen.getByLabelText("Password"), "long enough");
  await press("Sign in");
}

test("a password goes only to a well-formed https host, however it was typed", async () => {
  const { requests } = await renderApp("bandstand://", hostAt(CLUB).answers);
  await signIn("");
  expect(screen.getByRole("alert")).toHaveTextContent(/Enter a host/);
  await signIn("http://club.example.test");
  expect(screen.getByRole("alert")).toHaveTextContent(/over https/);
  expect(requests).toEqual([]);

  await signIn(" Club.Example.test/ ");
  await find("heading", "Join or create a server");
  expect(requests[0]).toEqual({
    call: `POST ${CLUB}/api/auth/login`,
    body: {
      email: "maya@example.test",
      password: "long enough",
      deviceName: "Maya's phone",
    },
  });
});

test("an invite's deep link shows its host, and carries it through sign-in", async () => {
  const { answers, path } = hostAt(CLUB);
  const { address } = await renderApp(inviteAppLink(CLUB, CODE), answers);
  await find("heading", "Hiking Crew");
  expect(screen.getByText("club.example.test")).toBeOnTheScreen();
  await press("Sign in");
  expect(screen.getByLabelText("Host")).toHaveDisplayValue("club.example.test");
  await signIn();
  await press("Join as Maya");
  expect(address()).toBe(path);
});

test("an invite from another host adds a profile, and each profile keeps its own place", async () => {
  const club = hostAt(CLUB);
  const { device, address } = await renderApp("bandstand://", {
    ...hostAt(WORK).answers,
    ...club.answers,
  });
  await signIn(WORK);
  await press("Join with an invite");
  fireEvent.changeText(
    screen.getByLabelText("Invite link or code"),
    `${CLUB}/invite/${CODE}`,
  );
  await press("Continue");
  await press("Sign in");
  await signIn();
  await press("Join as Maya");
  expect(device.profiles.map(({ host }) => host)).toEqual([WORK, CLUB]);

  const [atWork, atClub] = device.profiles;
  const arrivesAt = (path: string) =>
    waitFor(() => expect(address()).toBe(path), PATIENTLY);
  await act(() => device.activate(atWork));
  await arrivesAt("/");
  await act(() => device.activate(atClub));
  await arrivesAt(club.path);
  await act(() => device.signOut(atClub));
  await arrivesAt("/");
});

test("Back goes from the members to the chat to the list, and only one is ever spoken", async () => {
  const listen = jest.spyOn(BackHandler, "addEventListener");
  const goBack = () =>
    Platform.OS === "android"
      ? act(async () => void listen.mock.lastCall[1]())
      : press("Back");
  const spoken = () =>
    Object.entries({
      list: screen.queryByRole("button", { name: "Add a server" }),
      chat: screen.queryByRole("heading", { name: "general" }),
      members: screen.queryByRole("heading", { name: "Members" }),
    }).flatMap(([panel, part]) => (part ? panel : []));

  const { answers, path } = hostAt(CLUB);
  const { device } = await renderApp(inviteAppLink(CLUB, CODE), answers);
  await press("Sign in");
  await signIn();
  await press("Join as Maya");
  await find("button", "Add a server");
  expect(spoken()).toEqual(["list"]);

  const [general] = device.active.servers.all[0].channels;
  await act(async () => goTo(`${path}/${general.id}`));
  await press("Members");
  expect(spoken()).toEqual(["members"]);
  await goBack();
  expect(spoken()).toEqual(["chat"]);
  await goBack();
  expect(spoken()).toEqual(["list"]);
});
