import notifee, {
  AndroidImportance,
  EventType,
  type AndroidForegroundServiceType,
} from "@notifee/react-native";
import { Platform } from "react-native";
import { t } from "../i18n";
import { onNotificationEvent } from "./notificationEvents";

const ID = "ongoing";

/** Why the app must keep running, and what its notification then says. */
interface Need {
  title: string;
  body?: string;
  /** Each must be declared by a config plugin. */
  types: AndroidForegroundServiceType[];
  actions?: { id: string; title: string; onPress: () => void }[];
}

const needs = new Map<string, Need>();
let finishTask: (() => void) | undefined;

const newest = (): Need | undefined => [...needs.values()].at(-1);

// JavaScript's timers run off screen for as long as this task does.
notifee.registerForegroundService(
  () => new Promise((resolve) => (finishTask = resolve)),
);
onNotificationEvent(({ type, detail: { notification, pressAction } }) => {
  if (type !== EventType.ACTION_PRESS || notification?.id !== ID) return;
  newest()
    ?.actions?.find(({ id }) => id === pressAction?.id)
    ?.onPress();
});

/**
 * States a named need for Android's one foreground service, or without `need`
 * withdraws it. The service runs while there is any, and shows the newest.
 */
export async function keepRunning(name: string, need?: Need): Promise<void> {
  if (Platform.OS !== "android") return;
  if (need) needs.set(name, need);
  else needs.delete(name);
  const channelId = await notifee.createChannel({
    id: ID,
    name: t("calls:system.channel"),
    importance: AndroidImportance.LOW,
  });

  const shown = newest();
  if (!shown) {
    finishTask?.();
    await notifee.stopForegroundService();
    return;
  }
  const types = new Set([...needs.values()].flatMap((each) => each.types));
  await notifee.displayNotification({
    id: ID,
    title: shown.title,
    body: shown.body,
    android: {
      channelId,
      asForegroundService: true,
      foregroundServiceTypes: [...types],
      ongoing: true,
      onlyAlertOnce: true,
      pressAction: { id: "default" },
      actions: (shown.actions ?? []).map(({ id, title }) => ({
        title,
        pressAction: { id },
      })),
    },
  });
}
