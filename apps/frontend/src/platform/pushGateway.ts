import {
  PUSH_KINDS,
  taggedPushSchema,
  type PushKind,
  type TaggedPush,
} from "@bandstand/protocol";
import notifee, {
  AndroidCategory,
  AndroidForegroundServiceType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  type Notification,
} from "@notifee/react-native";
import { Linking, PermissionsAndroid, Platform } from "react-native";
import { t } from "../i18n";
import { tagOf, type PushGateway } from "../stores/account/PushGateway";
import { parseStored } from "../stores/storage/Shelf";
import { keepRunning } from "./foregroundService";
import { onNotificationEvent } from "./notificationEvents";

const IS_ANDROID = Platform.OS === "android";

/** Android reads a notification's words as HTML. */
function asText(words: string): string {
  return IS_ANDROID
    ? words.replace(/&/g, "&amp;").replace(/</g, "&lt;")
    : words;
}

function pushIn(
  notification: Notification | undefined,
): TaggedPush | undefined {
  const stored = notification?.data?.push;
  return typeof stored === "string"
    ? parseStored(taggedPushSchema, stored)
    : undefined;
}

/** One for each kind, so that Android's settings can give each its own sound. */
function channelFor(kind: PushKind): Promise<string> {
  return notifee.createChannel({
    id: kind,
    name: t(`account:notifications.switches.${kind}`),
    importance: AndroidImportance.HIGH,
    sound: "default",
  });
}

/** Local notifications, fed by the app's own sockets. */
export const pushGateway: PushGateway = {
  async register() {
    await Promise.all(PUSH_KINDS.map(channelFor));
    return undefined;
  },
  async unregister(accountId) {
    for (const { id } of await notifee.getDisplayedNotifications()) {
      if (id?.startsWith(accountId)) await notifee.cancelNotification(id);
    }
  },

  onNotification: (handler) =>
    onNotificationEvent(({ type, detail }) => {
      const push = pushIn(detail.notification);
      if (type === EventType.PRESS && push) handler(push);
    }),
  takeLaunch: async () =>
    pushIn((await notifee.getInitialNotification())?.notification),

  async show(push) {
    await notifee.displayNotification({
      id: tagOf(push),
      title: asText(push.title),
      body: asText(push.body),
      data: { push: JSON.stringify(push) },
      android: {
        channelId: await channelFor(push.kind),
        category:
          push.kind === "call" ? AndroidCategory.CALL : AndroidCategory.MESSAGE,
        pressAction: { id: "default" },
        showTimestamp: true,
      },
      ios: { sound: "default", threadId: push.accountId },
    });
  },
  withdraw: (push) => notifee.cancelNotification(tagOf(push)),

  async checkPermission() {
    const { authorizationStatus: status } =
      await notifee.getNotificationSettings();
    if (status >= AuthorizationStatus.AUTHORIZED) return "granted";
    // Android reports "denied" before it has ever asked.
    return IS_ANDROID || status === AuthorizationStatus.NOT_DETERMINED
      ? "unasked"
      : "denied";
  },
  async askPermission() {
    if (!IS_ANDROID) return notifee.requestPermission();
    const answer = await PermissionsAndroid.request(
      "android.permission.POST_NOTIFICATIONS",
    );
    return answer === "never_ask_again" && notifee.openNotificationSettings();
  },
  openSettings: () => Linking.openSettings(),

  ...(IS_ANDROID && {
    stayConnected: (on: boolean) =>
      keepRunning(
        "connection",
        on
          ? {
              title: t("account:notifications.connected"),
              types: [
                AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_REMOTE_MESSAGING,
              ],
            }
          : undefined,
      ),
  }),
};
