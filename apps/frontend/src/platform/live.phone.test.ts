import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { router } from "expo-router";
import { lockAsync, unlockAsync } from "expo-screen-orientation";
import { openAuthSessionAsync } from "expo-web-browser";
import { grantAccess } from "./grantAccess";
import { holdScreen } from "./holdScreen";

jest.mock("expo-router", () => ({ router: { setParams: jest.fn() } }));
jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock("expo-screen-orientation", () => ({
  OrientationLock: { PORTRAIT_UP: "upright", LANDSCAPE: "either side" },
  lockAsync: jest.fn(),
  unlockAsync: jest.fn(),
}));

test("the screen stays awake and turned until it is let go", () => {
  const letGo = holdScreen("landscape");
  expect(lockAsync).toHaveBeenCalledWith("either side");
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  letGo();
  expect(deactivateKeepAwake).toHaveBeenCalledWith(
    activateKeepAwakeAsync.mock.calls[0][0],
  );
  expect(unlockAsync).toHaveBeenCalled();
});

test("a provider's answer reaches the page, and a dismissed browser changes nothing", async () => {
  openAuthSessionAsync.mockResolvedValueOnce({ type: "cancel" });
  await grantAccess("https://provider.test/authorize");
  expect(router.setParams).not.toHaveBeenCalled();

  openAuthSessionAsync.mockImplementationOnce(async (_, back) => ({
    type: "success",
    url: `${back}?state=phone.1&code=4%2F0`,
  }));
  await grantAccess("https://provider.test/authorize");
  expect(router.setParams).toHaveBeenCalledWith({
    state: "phone.1",
    code: "4/0",
  });
});
