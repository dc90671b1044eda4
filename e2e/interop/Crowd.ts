import type { ScriptedUser } from "@bandstand/dev-host";
import { SOURCES, trackKindOf } from "@bandstand/protocol";
import { expect, type Page } from "@playwright/test";
import { statsOf, watchConnections } from "../support/webrtc";

/** Scripted people in a Janus room. They signal as the app does, and one blank page holds all their connections. */
export class Crowd {
  private readonly listeners: ((seatIds: string[]) => Promise<void>)[] = [];
  private readonly speakerSeatIds: string[] = [];

  private constructor(private readonly page: Page) {}

  static async gather(page: Page): Promise<Crowd> {
    await page.goto("/api/health");
    await watchConnections(page);
    await page.evaluate(async () => {
      const audio = { echoCancellation: false, noiseSuppression: false };
      [window.voice] = (
        await navigator.mediaDevices.getUserMedia({ audio })
      ).getTracks();
    });
    return new Crowd(page);
  }

  /** Gives the milliseconds until both of their connections were up. */
  async seat(
    user: ScriptedUser,
    roomId: string,
    speaks: boolean,
  ): Promise<number> {
    const startedAt = performance.now();
    const media = {
      audio: speaks,
      video: false,
      screen: false,
      deafened: false,
    };
    await user.request({ type: "call.join", roomId, media });
    const { seatId } = await user.hears("call.seated");
    const connect = () =>
      this.page.evaluateHandle(
        () => new RTCPeerConnection({ bundlePolicy: "max-bundle" }),
      );
    const [up, down] = await Promise.all([connect(), connect()]);

    user.hub.on("call.roll", () =>
      user.connection.send({ type: "call.media", roomId, media }),
    );
    user.hub.on("call.feeds", async ({ offer }) => {
      if (this.page.isClosed()) return;
      const answer = await down.evaluate(async (connection, offer) => {
        await connection.setRemoteDescription(offer);
        await connection.setLocalDescription();
        return connection.localDescription.toJSON();
      }, offer);
      user.connection.send({ type: "call.receive", roomId, answer });
    });
    const listen = (seatIds: string[]) =>
      user.request({
        type: "call.subscribe",
        roomId,
        feeds: seatIds
          .filter((other) => other !== seatId)
          .map((other) => ({ seatId: other, source: "microphone" })),
      });
    this.listeners.push(listen);
    await listen(this.speakerSeatIds);

    const offer = await up.evaluate(
      async (connection, { kinds, speaks }) => {
        const [{ sender }] = kinds.map((kind) =>
          connection.addTransceiver(kind, { direction: "sendonly" }),
        );
        if (speaks) await sender.replaceTrack(window.voice);
        await connection.setLocalDescription();
        return connection.localDescription.toJSON();
      },
      { kinds: SOURCES.map(trackKindOf), speaks },
    );
    await user.request({ type: "call.publish", roomId, offer });
    const { answer } = await user.hears("call.published");
    await up.evaluate(
      (connection, answer) => connection.setRemoteDescription(answer),
      answer,
    );
    await user.hears("call.update", ({ changed }) =>
      changed.some((seat) => seat.seatId === seatId && seat.publishing),
    );
    if (this.speakerSeatIds.length > 0) {
      await expect
        .poll(() => down.evaluate((c) => c.connectionState), {
          intervals: [10],
        })
        .toBe("connected");
    }
    const took = performance.now() - startedAt;

    if (speaks) {
      this.speakerSeatIds.push(seatId);
      for (const each of this.listeners) await each(this.speakerSeatIds);
    }
    return took;
  }

  async packets(): Promise<number> {
    const streams = await statsOf(this.page, "inbound-rtp");
    return streams.reduce((sum, each) => sum + each.packetsReceived, 0);
  }
}
