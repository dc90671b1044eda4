import { EventHub } from "@bandstand/client";
import { expect, jest, test } from "@jest/globals";
import { act, renderRouter } from "expo-router/testing-library";
import { useKeepAwake } from "expo-keep-awake";
import { router, Stack } from "expo-router";
import { observable, runInAction } from "mobx";
import { useEffect } from "react";
import { ProfileContext } from "../../contexts/profile";
import { KitProvider } from "../../ui";
import { RemoteScreen } from "./RemoteScreen";

jest.mock("expo-keep-awake", () => ({ useKeepAwake: jest.fn() }));
jest.mock("react-native-webrtc", () => ({}));
jest.mock("../Shell/DocumentTitle", () => ({ DocumentTitle: () => null }));
jest.mock("../Shell/useWhereabouts", () => ({ useWhereabouts: jest.fn() }));

test("the deck keeps the screen awake, for as long as it is in front", async () => {
  let holds = 0;
  useKeepAwake.mockImplementation(function useHold() {
    useEffect(() => {
      holds++;
      return () => void holds--;
    }, []);
  });
  const link = observable({ inForeground: true });
  const api = { listDesktopLinks: async () => ({ desktops: [] }) };
  const profile = { link, api, events: new EventHub(), services: {} };
  renderRouter(
    {
      _layout: () => <Stack />,
      index: () => null,
      settings: () => null,
      "remote/[tool]": () => <RemoteScreen />,
    },
    {
      wrapper: ({ children }) => (
        <KitProvider themeId="lamplight" textScale={1}>
          <ProfileContext value={profile}>{children}</ProfileContext>
        </KitProvider>
      ),
    },
  );
  async function isAwakeAfter(step) {
    await act(async () => runInAction(step));
    return holds > 0;
  }

  expect(holds).toBe(0);
  expect(await isAwakeAfter(() => router.push("/remote/deck"))).toBe(true);
  expect(await isAwakeAfter(() => (link.inForeground = false))).toBe(false);
  expect(await isAwakeAfter(() => (link.inForeground = true))).toBe(true);
  expect(await isAwakeAfter(() => router.push("/settings"))).toBe(false);
  expect(await isAwakeAfter(() => router.back())).toBe(true);
  expect(await isAwakeAfter(() => router.back())).toBe(false);
});
