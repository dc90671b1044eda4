// Part of the service worker. Every notification passes through here, so one
// that arrives by several tabs and by Web Push still alerts once.

let showing = Promise.resolve();

async function show(push) {
  const tag = `${push.accountId}/${push.topic}`;
  const [earlier] = await self.registration.getNotifications({ tag });
  await self.registration.showNotification(push.title, {
    tag,
    body: push.body,
    data: push,
    icon: "/icons/full-192.png",
    renotify: earlier?.data.id !== push.id,
  });
}

function showInTurn(event, push) {
  const next = () => show(push);
  showing = showing.then(next, next);
  event.waitUntil(showing);
}

async function openApp(push) {
  const [page] = await self.clients.matchAll({ type: "window" });
  if (page) {
    page.postMessage(push);
    return page.focus();
  }
  // The address stays in the browser's history, so it holds none of the words.
  const notification = JSON.stringify({ ...push, title: "", body: "" });
  return self.clients.openWindow(`/#${new URLSearchParams({ notification })}`);
}

self.addEventListener("push", (event) => showInTurn(event, event.data.json()));

self.addEventListener("message", (event) => {
  if (event.data?.type === "SHOW") showInTurn(event, event.data.push);
});

self.addEventListener("notificationclick", (event) => {
  event.notification.close();
  event.waitUntil(openApp(event.notification.data));
});
