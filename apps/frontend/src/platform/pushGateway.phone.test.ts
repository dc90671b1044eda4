import { randomUUID } from "node:crypto";
import { beforeEach, expect, jest, test } from "@jest/globals";
import notifee, { AuthorizationStatus, EventType } from "@notifee/react-native";
import { Platform } from "react-native";
import { pushGateway } from "./pushGateway";

jest.mock("@notifee/react-native", () =>
  jest.requireActual("@notifee/react-native/jest-mock"),
);

const [[inBackground]] = notifee.onBackgroundEvent.mock.calls;
const isAndroid = Platform.OS === "android";
const push = {
  id: randomUUID(),
  accountId: randomUUID(),
  kind: "mention",
  topic: "general",
  title: "Ada",
  body: "<b>R&D</b>",
};

async function shown(what) {
  await pushGateway.show(what);
  return notifee.displayNotification.mock.lastCall[0];
}

beforeEach(() => void jest.clearAllMocks());

test("people's words stay text, and a tap gives the push back, also from a cold start", async () => {
  const notification = await shown(push);
  expect(notification.body).toBe(
    isAndroid ? "&lt;b>R&amp;D&lt;/b>" : push.body,
  );

  const tapped = jest.fn();
  pushGateway.onNotification(tapped);
  await inBackground({ type: EventType.DISMISSED, detail: { notification } });
  await inBackground({
    type: EventType.PRESS,
    detail: { notification: { id: "ongoing" } },
  });
  await inBackground({ type: EventType.PRESS, detail: { notification } });
  expect(tapped.mock.calls).toEqual([[push]]);

  notifee.getInitialNotification.mockResolvedValue({ notification });
  expect(await pushGateway.takeLaunch()).toEqual(push);
});

test("unregistering an account removes its notifications and no other's", async () => {
  const own = await shown(push);
  const other = await shown({ ...push, accountId: randomUUID() });
  notifee.getDisplayedNotifications.mockResolvedValue([own, other]);
  await pushGateway.unregister(push.accountId);
  expect(notifee.cancelNotification.mock.calls).toEqual([[own.id]]);
});

test("a denial is final on iOS, and Android may be asked", async () => {
  const permissionWhen = (authorizationStatus) => {
    notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });
    return pushGateway.checkPermission();
  };
  expect(await permissionWhen(AuthorizationStatus.AUTHORIZED)).toBe("granted");
  expect(await permissionWhen(AuthorizationStatus.DENIED)).toBe(
    isAndroid ? "unasked" : "denied",
  );
});

test("staying connected runs a foreground service, on Android alone", async () => {
  await pushGateway.stayConnected?.(true);
  await pushGateway.stayConnected?.(false);
  expect(notifee.displayNotification.mock.calls).toMatchObject(
    isAndroid ? [[{ android: { asForegroundService: true } }]] : [],
  );
  expect(notifee.stopForegroundService).toHaveBeenCalledTimes(
    Number(isAndroid),
  );
});
