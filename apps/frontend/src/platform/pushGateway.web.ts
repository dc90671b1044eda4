import { taggedPushSchema, type RelayAddress } from "@bandstand/protocol";
import { tagOf, type PushGateway } from "../stores/account/PushGateway";
import { parseStored } from "../stores/storage/Shelf";
import { withLock } from "./locks";

const LOCK = "web-push";
const PERMISSIONS = {
  granted: "granted",
  denied: "denied",
  default: "unasked",
} as const;

// An iPhone's browser has notifications only once the app is on the Home Screen.
const IS_SUPPORTED = "Notification" in window && "serviceWorker" in navigator;

// public/notifications.js opens the app with this. It goes at once, so that a reload is no second tap.
const launch =
  new URLSearchParams(location.hash.slice(1)).get("notification") ?? undefined;
if (launch) history.replaceState(null, "", location.pathname);

function toBase64Url(bytes: ArrayBuffer | null): string {
  const base64 = btoa(String.fromCharCode(...new Uint8Array(bytes ?? [])));
  return base64.replace(/\+/g, "-").replace(/\//g, "_").replace(/=/g, "");
}

/** All accounts share the browser's one subscription. */
async function subscribe(relayKey: string): Promise<RelayAddress> {
  const { pushManager } = await navigator.serviceWorker.ready;
  const earlier = await pushManager.getSubscription();
  if (earlier && toBase64Url(earlier.options.applicationServerKey) !== relayKey)
    await earlier.unsubscribe();
  const subscription = await pushManager.subscribe({
    userVisibleOnly: true,
    applicationServerKey: relayKey,
  });
  const keys = {
    p256dh: toBase64Url(subscription.getKey("p256dh")),
    auth: toBase64Url(subscription.getKey("auth")),
  };
  return { endpoint: subscription.endpoint, keys };
}

/** Notifications through the service worker, fed by the app's sockets and by Web Push. */
export const pushGateway: PushGateway = {
  register: async ({ relayKey }) =>
    relayKey ? withLock(LOCK, () => subscribe(relayKey)) : undefined,
  async unregister(accountId) {
    const worker =
      IS_SUPPORTED && (await navigator.serviceWorker.getRegistration());
    if (!worker) return;
    for (const notification of await worker.getNotifications()) {
      if (notification.tag.startsWith(accountId)) notification.close();
    }
    await withLock(LOCK, async () =>
      (await worker.pushManager.getSubscription())?.unsubscribe(),
    );
  },

  onNotification(handler) {
    if (!IS_SUPPORTED) return () => undefined;
    const hear = ({ data }: MessageEvent<unknown>): void => {
      const { data: tapped } = taggedPushSchema.safeParse(data);
      if (tapped) handler(tapped);
    };
    navigator.serviceWorker.addEventListener("message", hear);
    return () => navigator.serviceWorker.removeEventListener("message", hear);
  },
  takeLaunch: () => Promise.resolve(parseStored(taggedPushSchema, launch)),

  async show(push) {
    const { active } = await navigator.serviceWorker.ready;
    active?.postMessage({ type: "SHOW", push });
  },
  async withdraw(push) {
    const worker = await navigator.serviceWorker.ready;
    for (const notification of await worker.getNotifications({
      tag: tagOf(push),
    }))
      notification.close();
  },

  checkPermission: () =>
    Promise.resolve(
      IS_SUPPORTED ? PERMISSIONS[Notification.permission] : "denied",
    ),
  askPermission: () => Notification.requestPermission(),
};
