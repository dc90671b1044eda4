import type { Cancel } from "@bandstand/client";
import {
  isRefusal,
  SOURCES,
  type CallMedia,
  type Source,
} from "@bandstand/protocol";
import {
  action,
  autorun,
  computedStruct,
  makeObservable,
  observable,
  observableRef,
  reaction,
} from "mobx";
import type { Lifetime } from "../Lifetime";
import type { Profile } from "../Profile";
import type { Facing } from "../rtc";
import { CAMERA, screenQualityOf } from "./quality";
import { whileSet } from "./whileSet";

type Device = Exclude<Source, "screenAudio">;
type Tracks = Partial<Record<Source, MediaStreamTrack>>;

export interface Wishes {
  muted: boolean;
  deafened: boolean;
  camera: boolean;
  facing: Facing;
  screen: boolean;
  /** The push-to-talk key is down. */
  talking: boolean;
}

interface Rights {
  maySpeak: boolean;
  mayStream: boolean;
}

/** This device's microphone, camera and screen. Each is open exactly while it is wished for and allowed. */
export class OwnMedia {
  wishes: Wishes;
  readonly tracks = observable.map<Source, MediaStreamTrack>([], {
    deep: false,
  });
  readonly failures = observable.map<Device, unknown>([], { deep: false });
  private microphoneTry = 0;
  private isCameraResting = false;

  constructor(
    private readonly profile: Profile,
    lifetime: Lifetime,
    private readonly rights: () => Rights | undefined,
    wishes: Partial<Wishes>,
  ) {
    this.wishes = {
      muted: false,
      deafened: false,
      camera: false,
      facing: "user",
      screen: false,
      talking: false,
      ...wishes,
    };
    makeObservable<this, "microphoneTry" | "isCameraResting">(this, {
      wishes: observableRef,
      microphoneTry: observable,
      isCameraResting: observable,
      shown: computedStruct,
      wish: action,
      flipCamera: action,
      retry: action,
      dismiss: action,
    });
    for (const stop of [...this.keepDevices(), ...this.keepPrivate()])
      lifetime.onEnd(stop);
  }

  /** What the others are told. */
  get shown(): CallMedia {
    const { muted, deafened } = this.wishes;
    return {
      audio: this.tracks.has("microphone") && !muted && !deafened,
      video: this.tracks.has("camera"),
      screen: this.tracks.has("screen"),
      deafened,
    };
  }

  get isTransmitting(): boolean {
    const { pushToTalk } = this.profile.calls.preferences.chosen;
    return this.shown.audio && (!pushToTalk || this.wishes.talking);
  }

  wish(changes: Partial<Wishes>): void {
    this.wishes = { ...this.wishes, ...changes };
  }

  /** Unmuting also undeafens: nobody speaks into a room that they cannot hear. */
  readonly toggleMute = (): void => {
    const { muted, deafened } = this.wishes;
    const hasFailed = this.failures.has("microphone");
    this.wish({ muted: !muted && !deafened && !hasFailed, deafened: false });
    if (hasFailed) this.retry("microphone");
  };

  flipCamera(): void {
    this.profile.calls.preferences.choose({ camera: undefined });
    const facing = this.wishes.facing === "user" ? "environment" : "user";
    this.wish({ facing });
  }

  retry(device: Device): void {
    if (device === "microphone") this.microphoneTry++;
    else this.wish({ [device]: true });
  }

  dismiss(device: Device): void {
    this.failures.delete(device);
  }

  private keepDevices(): Cancel[] {
    const {
      calls,
      services: { rtc },
    } = this.profile;
    const chosen = () => calls.preferences.chosen;
    const mayStream = () => !!this.rights()?.mayStream;
    return [
      whileSet(
        () =>
          this.rights()?.maySpeak && {
            id: chosen().microphone,
            attempt: this.microphoneTry,
          },
        ({ id }) =>
          this.hold("microphone", async () => ({
            microphone: await rtc.openMicrophone(id),
          })),
      ),
      whileSet(
        () =>
          mayStream() &&
          this.wishes.camera &&
          !this.isCameraResting && {
            deviceId: chosen().camera,
            facing: this.wishes.facing,
          },
        (which) =>
          this.hold("camera", async () => ({
            camera: await rtc.openCamera({ ...CAMERA, ...which }),
          })),
      ),
      whileSet(
        () => mayStream() && this.wishes.screen,
        () =>
          this.hold("screen", async (signal) => {
            const quality = screenQualityOf(this.profile);
            const capture = await rtc.openScreen?.(quality, signal);
            return { screen: capture?.video, screenAudio: capture?.audio };
          }),
      ),
      rtc.watchDevices(() => {
        if (
          isRefusal(this.failures.get("microphone"), "microphone_unavailable")
        )
          this.retry("microphone");
      }),
    ];
  }

  private keepPrivate(): Cancel[] {
    const { link, services } = this.profile;
    return [
      // Only an open camera rests: Android's own permission prompt also puts the app off screen.
      reaction(
        () =>
          services.calls.isPhone &&
          !link.inForeground &&
          (this.isCameraResting || this.tracks.has("camera")),
        (rests) => (this.isCameraResting = rests),
      ),
      autorun(() => {
        const microphone = this.tracks.get("microphone");
        if (microphone) microphone.enabled = this.isTransmitting;
      }),
      // A right that comes back must not switch anything on by itself.
      reaction(this.rights, (rights) => {
        if (rights?.maySpeak === false) this.wish({ muted: true });
        if (rights?.mayStream === false)
          this.wish({ camera: false, screen: false });
      }),
    ];
  }

  /** Opens a device until cancelled. One that opens too late is released unused. */
  private hold(
    device: Device,
    open: (signal: AbortSignal) => Promise<Tracks>,
  ): Cancel {
    const { rtc } = this.profile.services;
    const wanted = new AbortController();
    const held = new Map<Source, MediaStreamTrack>();
    const giveUp = (): void => {
      if (device !== "microphone") this.wish({ [device]: false });
    };

    const take = action((tracks: Tracks) => {
      for (const source of SOURCES) {
        const track = tracks[source];
        if (track) held.set(source, track);
      }
      if (wanted.signal.aborted) {
        for (const track of held.values()) rtc.release(track);
        return;
      }
      // Silent from the start: it is switched on once it is known not to be muted.
      if (tracks.microphone) tracks.microphone.enabled = false;
      this.failures.delete(device);
      this.tracks.merge(held);
      if (!tracks[device]) giveUp();
      tracks[device]?.addEventListener("ended", () => {
        if (wanted.signal.aborted) return;
        if (device === "microphone") this.retry("microphone");
        else giveUp();
      });
    });
    const fail = action((error: unknown) => {
      if (wanted.signal.aborted) return;
      this.failures.set(device, error);
      giveUp();
    });
    open(wanted.signal).then(take, fail);

    return action(() => {
      wanted.abort();
      for (const [source, track] of held) {
        this.tracks.delete(source);
        rtc.release(track);
      }
    });
  }
}
