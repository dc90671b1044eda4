import type { Cancel } from "@bandstand/client";
import { STREAM_SIZES, type Orientation } from "@bandstand/protocol";
import { Mutex } from "async-mutex";
import {
  action,
  autorun,
  computed,
  makeObservable,
  observable,
  observableRef,
  reaction,
  runInAction,
} from "mobx";
import { whileSet } from "../calls/whileSet";
import type { Profile } from "../Profile";
import type { CameraRequest, MediaDevice } from "../rtc";
import type { StreamSource } from "./Publisher";

const QUALITY = { ...STREAM_SIZES.landscape, frameRate: 30 };
/** Browsers list these beside the real microphones. They stay when the one behind them goes. */
const ALIASES = ["default", "communications"];

type Kind = "video" | "audio";

export interface RigSurroundings {
  /** Keeps the screen awake, and turned one way. */
  holdScreen: (orientation: Orientation) => Cancel;
  onMicrophoneSwitched: (name: string) => void;
}

/** The camera and microphone of Go Live: open while its screen shows, and for as long as they are on air. */
export class CameraRig implements StreamSource {
  video: MediaStreamTrack | undefined = undefined;
  audio: MediaStreamTrack | undefined = undefined;
  /** Why one of the two is missing. */
  error: unknown = undefined;
  isMuted = false;
  microphoneName = "";
  private devices: MediaDevice[] = [];
  private watchers = 0;
  private lens: Pick<CameraRequest, "facing" | "deviceId"> = {};
  /** The first that was in use, which is taken up again whenever it is there. */
  private favourite: MediaDevice | undefined;
  private inUse: MediaDevice | undefined;
  private readonly turns = new Mutex();

  constructor(
    private readonly profile: Profile,
    private readonly surroundings: RigSurroundings,
    private chosen: Orientation,
  ) {
    const { lifetime, link, live, services } = profile;
    makeObservable<
      this,
      "devices" | "watchers" | "chosen" | "isNeeded" | "put"
    >(this, {
      video: observableRef,
      audio: observableRef,
      error: observableRef,
      isMuted: observable,
      microphoneName: observable,
      devices: observableRef,
      watchers: observable,
      chosen: observable,
      orientation: computed,
      isNeeded: computed,
      put: action,
    });
    const check = (): void => lifetime.inBackground(this.refresh());
    for (const stop of [
      reaction(() => this.isNeeded, check),
      whileSet(
        () => this.isNeeded,
        () => services.rtc.watchDevices(check),
      ),
      whileSet(
        () => this.isNeeded && this.orientation,
        surroundings.holdScreen,
      ),
      reaction(
        () => this.isOnAir && !link.inForeground,
        (isAway) => {
          // Only a tap takes it down again.
          if (isAway) live.setCovered(true);
        },
      ),
      // The user may be back from allowing the camera in the system's settings.
      reaction(
        () => link.inForeground,
        (isBack) => {
          if (isBack && !this.turns.isLocked()) check();
        },
      ),
      // The relay covers too, but nothing private should leave the device at all.
      autorun(() => {
        const { video, audio, isMuted } = this;
        if (video) video.enabled = !live.isCovered;
        if (audio) audio.enabled = !live.isCovered && !isMuted;
      }),
      check,
    ]) {
      lifetime.onEnd(stop);
    }
  }

  /** Platforms cannot change a stream's shape once it has begun. */
  get orientation(): Orientation {
    return this.profile.live.stream?.orientation ?? this.chosen;
  }

  get isOnAir(): boolean {
    return this.profile.live.source === this;
  }

  get isReady(): boolean {
    return this.video !== undefined && this.audio !== undefined;
  }

  get canFlip(): boolean {
    return this.listed("camera").length > 1;
  }

  readonly watch = action((): Cancel => {
    this.watchers++;
    return action(() => {
      this.watchers--;
    });
  });

  readonly turn = action((orientation: Orientation) => {
    this.chosen = orientation;
  });

  readonly toggleMute = action(() => {
    this.isMuted = !this.isMuted;
  });

  readonly flip = async (): Promise<void> => {
    await this.turns.runExclusive(() => {
      const { facingMode, deviceId } = this.video?.getSettings() ?? {};
      const cameras = this.listed("camera");
      const next = cameras.findIndex(({ id }) => id === deviceId) + 1;
      // A computer's cameras face no particular way.
      this.lens = facingMode
        ? { facing: facingMode === "user" ? "environment" : "user" }
        : { deviceId: cameras[next % cameras.length]?.id };
      this.put("video", undefined);
    });
    await this.refresh();
  };

  /** Opens what is missing or has ended, or releases everything once it is not needed. */
  readonly refresh = (): Promise<void> =>
    this.turns.runExclusive(async () => {
      const errors: unknown[] = [];
      if (this.isNeeded && !this.profile.lifetime.hasEnded) {
        // One after the other, since a phone shows one permission prompt at a time.
        await this.keepCamera().catch((error: unknown) => errors.push(error));
        await this.keepMicrophone().catch((error: unknown) =>
          errors.push(error),
        );
      } else {
        this.put("video", undefined);
        this.put("audio", undefined);
        this.favourite = this.inUse = undefined;
      }
      runInAction(() => ([this.error] = errors));
    });

  private get isNeeded(): boolean {
    return this.watchers > 0 || this.isOnAir;
  }

  private listed(kind: MediaDevice["kind"]): MediaDevice[] {
    return this.devices.filter(
      (device) => device.kind === kind && !ALIASES.includes(device.id),
    );
  }

  private async list(): Promise<void> {
    const devices = await this.profile.services.rtc.listDevices();
    runInAction(() => (this.devices = devices));
  }

  private async keepCamera(): Promise<void> {
    if (this.video?.readyState === "live") return;
    const { rtc, calls } = this.profile.services;
    // A phone runs one camera at a time.
    if (calls.isPhone)
      this.profile.calls.session?.media.wish({ camera: false });
    this.put("video", undefined);
    this.put("video", await rtc.openCamera({ ...QUALITY, ...this.lens }));
  }

  private async keepMicrophone(): Promise<void> {
    await this.list();
    const present = (device?: MediaDevice): MediaDevice | undefined =>
      this.listed("microphone").find(({ id }) => id === device?.id);
    const before = this.inUse;
    const best = present(this.favourite) ?? present(before);
    if (this.audio?.readyState === "live" && best?.id === before?.id) {
      // A phone switches by itself, and only the name changes.
      this.noteInUse(best, this.audio);
      return;
    }

    this.put("audio", undefined);
    const track = await this.profile.services.rtc.openMicrophone(best?.id);
    this.put("audio", track);
    // Devices have no names until one has been allowed.
    await this.list();
    const all = this.listed("microphone");
    const named = all.find(({ label }) => track.label.endsWith(label));
    this.noteInUse(present(best) ?? named ?? all[0], track);
  }

  private noteInUse(device: MediaDevice | undefined, track: MediaStreamTrack) {
    const before = this.inUse;
    const name = device?.label ?? track.label;
    this.inUse = device;
    this.favourite ??= device;
    runInAction(() => (this.microphoneName = name));
    if (before && (before.id !== device?.id || before.label !== name))
      this.surroundings.onMicrophoneSwitched(name);
  }

  private put(kind: Kind, track: MediaStreamTrack | undefined): void {
    const { services, lifetime } = this.profile;
    const old = this[kind];
    if (old) services.rtc.release(old);
    this[kind] = track;
    track?.addEventListener("ended", () =>
      lifetime.inBackground(this.refresh()),
    );
  }
}
