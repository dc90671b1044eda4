import { randomUUID } from "node:crypto";
import { expect, jest, test } from "@jest/globals";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { openAuthSessionAsync } from "expo-web-browser";
import { renderApp } from "../../../test/phone/renderApp";

jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));

const API = "https://club.example.test/api";
const LOGIN_PAGE = "https://id.example.test/auth";
const PATIENTLY = { timeout: 10_000 };

test("a typed host's provider is visited in the system's browser, and leads to step two", async () => {
  const id = randomUUID();
  const { requests } = await renderApp("bandstand://", {
    [`GET ${API}/host`]: {
      provider: "Club ID",
      inviteOnly: false,
      sendsMail: false,
      hasAi: false,
    },
    [`POST ${API}/auth/provider`]: { url: LOGIN_PAGE, verifier: "mine" },
    [`POST ${API}/auth/register`]: {
      userId: id,
      deviceId: id,
      accessToken: "a",
      refreshToken: "r",
    },
    [`GET ${API}/users/me`]: {
      ...{ id, username: "", displayName: "", avatarUrl: null, email: null },
      ...{ bio: "", locale: "en", theme: null, textScale: 1, plan: "free" },
      identityPublicKey: null,
    },
  });
  openAuthSessionAsync.mockResolvedValue({
    type: "success",
    url: "bandstand://from-provider?ticket=theirs",
  });

  const field = await screen.findByLabelText("Host", {}, PATIENTLY);
  await act(async () => fireEvent.changeText(field, "club.example.test"));
  expect(requests).toEqual([]);
  fireEvent(field, "blur");
  const button = await screen.findByRole(
    "button",
    { name: "Continue with Club ID" },
    PATIENTLY,
  );
  await act(async () => fireEvent.press(button));

  await screen.findByRole("heading", { name: "Introduce yourself" }, PATIENTLY);
  expect(openAuthSessionAsync).toHaveBeenCalledWith(
    LOGIN_PAGE,
    "bandstand://from-provider",
  );
  expect(
    requests.filter(({ call }) => call.endsWith("register")),
  ).toMatchObject([{ body: { providerToken: "theirs.mine" } }]);
});
