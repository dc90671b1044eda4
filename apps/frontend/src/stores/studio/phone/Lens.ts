import type { Cancel } from "@bandstand/client";
import { Mutex } from "async-mutex";
import { makeObservable, observableRef, reaction, runInAction } from "mobx";
import type { Profile } from "../../Profile";
import type { Facing } from "../../rtc";

export const CAMERA_HEIGHTS = [360, 720, 1080] as const;
const FRAME_RATE = 30;

interface LensSettings {
  facing: Facing;
  height: (typeof CAMERA_HEIGHTS)[number];
  hasSound: boolean;
}

/** The phone's camera and microphone, open as its user has set them while the app is on screen. */
export class Lens {
  settings: LensSettings = { facing: "user", height: 720, hasSound: false };
  video: MediaStreamTrack | undefined = undefined;
  audio: MediaStreamTrack | undefined = undefined;
  /** Why one of them would not open. */
  errors: { video?: unknown; audio?: unknown } = {};
  private isOpen = false;
  private readonly oneAtATime = new Mutex();

  constructor(private readonly profile: Profile) {
    makeObservable(this, {
      settings: observableRef,
      video: observableRef,
      audio: observableRef,
      errors: observableRef,
    });
  }

  open(): Cancel {
    this.isOpen = true;
    // A phone takes the camera from an app that leaves the screen.
    const stop = reaction(
      () => this.profile.link.inForeground,
      (isBack) => isBack && void this.reopen(),
    );
    void this.reopen();
    return () => {
      this.isOpen = false;
      stop();
      void this.reopen();
    };
  }

  readonly reopen = async (): Promise<void> => {
    await Promise.all([this.renew("video"), this.renew("audio")]);
  };

  change(changes: Partial<LensSettings>): Promise<void> {
    runInAction(() => (this.settings = { ...this.settings, ...changes }));
    return this.renew("hasSound" in changes ? "audio" : "video");
  }

  private renew(kind: "video" | "audio"): Promise<void> {
    const hold = (track?: MediaStreamTrack, error?: unknown) =>
      runInAction(() => {
        this[kind] = track;
        this.errors = { ...this.errors, [kind]: error };
      });
    return this.oneAtATime.runExclusive(async () => {
      const old = this[kind];
      hold();
      if (old) this.profile.services.rtc.release(old);
      if (!this.isOpen) return;
      try {
        hold(await this.capture(kind));
      } catch (error) {
        hold(undefined, error);
      }
    });
  }

  private capture(kind: "video" | "audio") {
    const { rtc } = this.profile.services;
    const { facing, height, hasSound } = this.settings;
    if (kind === "audio") return hasSound ? rtc.openMicrophone() : undefined;
    const width = (height * 16) / 9;
    return rtc.openCamera({ facing, width, height, frameRate: FRAME_RATE });
  }
}
