import { createApi, type Cancel } from "@bandstand/client";
import { isRefusal } from "@bandstand/protocol";
import { makeObservable, observableRef, runInAction } from "mobx";
import { Lifetime } from "../Lifetime";
import type { Services } from "../services";
import { readCameraStats } from "./cameraStats";
import { gathered } from "./gathered";
import { repeat } from "./repeat";

const CHECK_EVERY_MS = 2000;

/** The page that OBS shows as a browser source. It has no account, only a token. */
export class CameraPage {
  /** Present while frames arrive, so that a phone that has gone leaves no frozen picture on air. */
  picture: MediaStreamTrack | undefined = undefined;
  /** The refusal, once the token is revoked. */
  revocation: unknown = undefined;
  private connection: RTCPeerConnection | undefined;
  private video: MediaStreamTrack | undefined;
  private stopSound: Cancel | undefined;
  private frames = 0;

  constructor(
    private readonly services: Services,
    private readonly host: string,
    private readonly token: string,
  ) {
    makeObservable(this, { picture: observableRef, revocation: observableRef });
  }

  open(): Cancel {
    const lifetime = new Lifetime(this.services);
    lifetime.onEnd(
      repeat(this.services.clock, CHECK_EVERY_MS, () => this.check(), lifetime),
    );
    lifetime.onEnd(() => this.hangUp());
    return () => lifetime.end();
  }

  private async check(): Promise<void> {
    if (this.revocation) return;
    const { connection } = this;
    if (connection?.connectionState.startsWith("connect")) {
      const { frames } = await readCameraStats(connection);
      const picture = frames > this.frames ? this.video : undefined;
      runInAction(() => Object.assign(this, { picture, frames }));
      return;
    }
    try {
      await this.connect();
    } catch (error) {
      this.hangUp();
      if (isRefusal(error, "camera_page_revoked", "invalid_request")) {
        runInAction(() => (this.revocation = error));
      } else if (!isRefusal(error, "desktop_lost", "rate_limited")) throw error;
    }
  }

  private async connect(): Promise<void> {
    const { services, host, token } = this;
    this.hangUp();
    const connection = services.rtc.connect({ bundlePolicy: "max-bundle" });
    this.connection = connection;
    const receive = (kind: string) =>
      connection.addTransceiver(kind, { direction: "recvonly" }).receiver.track;
    this.video = receive("video");
    this.stopSound = services.rtc.play(receive("audio")).stop;

    const offer = await gathered(connection, "offer");
    const api = createApi(host, services);
    const { answer } = await api.watchCameraPage({ token, offer });
    await connection.setRemoteDescription(answer);
  }

  private hangUp(): void {
    this.connection?.close();
    this.stopSound?.();
    runInAction(() => Object.assign(this, { picture: undefined, frames: 0 }));
  }
}
