import type { EventOf } from "@bandstand/protocol";
import { reaction } from "mobx";
import type { Lifetime } from "../../Lifetime";
import type { Profile } from "../../Profile";
import { gathered } from "../gathered";
import { keepSharp } from "../keepSharp";
import type { Downlink } from "./Downlink";

/** Each costs an encoder. The oldest gives way, since it is likely a page that was reloaded. */
const MOST_PAGES = 3;

/** Passes the phone's camera on to the pages that OBS has open. */
export function serveCameraPages(
  { api, events, link, services }: Profile,
  lifetime: Lifetime,
  downlink: Downlink,
): void {
  let pages: RTCPeerConnection[] = [];
  /** When the token that they hold was made. */
  let tokenMadeAt: string | null = null;

  function close(closing: RTCPeerConnection[]): void {
    pages = pages.filter((page) => !closing.includes(page));
    for (const page of closing) page.close();
  }

  /** A revocation may have been missed while the socket was down. */
  async function checkToken(): Promise<void> {
    const { createdAt } = await api.getCameraPage();
    if (createdAt !== tokenMadeAt) close(pages);
    tokenMadeAt = createdAt;
  }

  async function feed(page: RTCPeerConnection): Promise<void> {
    for (const { sender, receiver } of page.getTransceivers()) {
      const kind = receiver.track.kind === "video" ? "video" : "audio";
      await sender.replaceTrack(downlink.camera?.[kind] ?? null);
    }
  }

  async function serve({ viewId, offer }: EventOf<"cameraPage.offer">) {
    await checkToken();
    if (!tokenMadeAt || lifetime.hasEnded) return;
    const page = services.rtc.connect({ bundlePolicy: "max-bundle" });
    pages.push(page);
    close(pages.slice(0, -MOST_PAGES));
    page.addEventListener("connectionstatechange", () => {
      if (page.connectionState === "failed") close([page]);
    });

    await page.setRemoteDescription(offer);
    for (const each of page.getTransceivers()) each.direction = "sendonly";
    await feed(page);
    const answer = await gathered(page, "answer");
    await link.request({ type: "cameraPage.answer", viewId, answer });
    for (const { sender, receiver } of page.getTransceivers()) {
      if (receiver.track.kind === "video") await keepSharp(sender);
    }
  }

  const cancels = [
    events.on("cameraPage.offer", (view) => lifetime.inBackground(serve(view))),
    events.on("cameraPage.revoked", () => close(pages)),
    events.on("ready", () => {
      if (pages.length > 0) lifetime.inBackground(checkToken());
    }),
    reaction(
      () => downlink.camera,
      () => lifetime.inBackground(Promise.all(pages.map(feed))),
    ),
    () => close(pages),
  ];
  for (const cancel of cancels) lifetime.onEnd(cancel);
}
