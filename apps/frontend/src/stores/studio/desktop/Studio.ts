import { makeObservable, observableRef, reaction, runInAction } from "mobx";
import { Lifetime } from "../../Lifetime";
import type { Profile } from "../../Profile";
import type { Shelf } from "../../storage/Shelf";
import { runningStudios } from "../running";
import { Desk, type DeckTarget } from "./Desk";
import { Downlink } from "./Downlink";
import type { Engine, EngineOptions } from "./engine";
import type { ReadChat } from "./Feeds";
import { Obs, obsLoginForm, type ObsLogin } from "./Obs";
import { Production } from "./Production";
import { serveCameraPages } from "./serveCameraPages";
import { Setup } from "./Setup";

/** What only the PC app can give. It comes with the studio's screen, so nobody else loads it. */
export interface StudioTools {
  openEngine: (options: EngineOptions) => Engine;
  isLoopbackDenied: () => Promise<boolean>;
  chooseCameraCodec: (connection: RTCPeerConnection) => void;
  readChat: ReadChat;
  firstSceneName: string;
}

const opening = new WeakMap<Profile, Promise<void>>();

/** The desktop that phones pair with. It runs until it is closed, whichever screen is in front. */
export class Studio {
  readonly desk: Desk;
  readonly downlink: Downlink;
  readonly obs: Obs;
  /** Absent while OBS is in charge, which then has the cameras and the processor to itself. */
  production: Production | undefined = undefined;
  private readonly logins: Shelf<ObsLogin>;

  private constructor(
    private readonly profile: Profile,
    private readonly lifetime: Lifetime,
    readonly setup: Setup,
    private readonly tools: StudioTools,
  ) {
    makeObservable(this, { production: observableRef });
    this.logins = profile.keys.vault.shelf("obs", obsLoginForm);
    this.downlink = new Downlink(profile, lifetime, tools.chooseCameraCodec);
    this.obs = new Obs(profile.services, lifetime, tools.isLoopbackDenied);
    serveCameraPages(profile, lifetime, this.downlink);
    if (!setup.scene) setup.addScene(tools.firstSceneName);

    this.startTarget();
    this.desk = new Desk(profile, lifetime, () => this.target);
    const cancels = [
      reaction(
        () => setup.data.target,
        () => {
          this.stopTarget();
          this.startTarget();
        },
      ),
      () => this.stopTarget(),
      () => runInAction(() => runningStudios.delete(profile.id)),
    ];
    for (const cancel of cancels) lifetime.onEnd(cancel);
  }

  /** Puts one in `runningStudios`. A device runs one at a time, so this waits for another tab's to close. */
  static open(profile: Profile, tools: StudioTools): Promise<void> {
    const run = async (onOpen: () => void) => {
      const lifetime = new Lifetime(profile.services);
      profile.lifetime.onEnd(() => lifetime.end());
      try {
        const setup = await Setup.restore(profile, lifetime);
        if (lifetime.hasEnded) return;
        const studio = new Studio(profile, lifetime, setup, tools);
        runInAction(() => runningStudios.set(profile.id, studio));
        onOpen();
        await new Promise<void>((closed) => lifetime.onEnd(closed));
      } finally {
        lifetime.end();
        opening.delete(profile);
      }
    };
    const opened =
      opening.get(profile) ??
      new Promise<void>((resolve, reject) => {
        const lock = `studio.${profile.id}`;
        profile.services.withLock(lock, () => run(resolve)).catch(reject);
      });
    opening.set(profile, opened);
    return opened;
  }

  get target(): DeckTarget {
    return this.production ?? this.obs;
  }

  get isLive(): boolean {
    const { source } = this.profile.live;
    return !!source && source === this.production?.program;
  }

  get isRecording(): boolean {
    return (this.production?.recordingSince ?? null) !== null;
  }

  /** Closing it now would end a stream or a recording. */
  get isBusy(): boolean {
    return this.isLive || this.isRecording;
  }

  async connectObs(login: ObsLogin): Promise<void> {
    this.obs.disconnect();
    await this.obs.connect(login);
    await this.logins.put("login", login);
  }

  async forgetObs(): Promise<void> {
    this.obs.disconnect();
    await this.logins.remove("login");
  }

  chooseObsMicrophone(obsMicrophone: string): Promise<void> {
    this.setup.change({ obsMicrophone });
    return this.obs.chooseMicrophone(obsMicrophone);
  }

  close(): void {
    this.lifetime.end();
  }

  private startTarget(): void {
    const { profile, setup, downlink, tools } = this;
    if (setup.data.target === "obs") {
      this.lifetime.inBackground(this.returnToObs());
      return;
    }
    const rig = { profile, setup, downlink, readChat: tools.readChat };
    const production = new Production(rig, tools.openEngine);
    runInAction(() => (this.production = production));
  }

  private async returnToObs(): Promise<void> {
    const { setup, obs, lifetime } = this;
    await obs.chooseMicrophone(setup.data.obsMicrophone);
    const login = await this.logins.get("login");
    if (login && !this.production && !lifetime.hasEnded) obs.keepTrying(login);
  }

  private stopTarget(): void {
    const { lifetime, live } = this.profile;
    this.obs.disconnect();
    if (this.isLive) lifetime.inBackground(live.stop());
    if (this.production) lifetime.inBackground(this.production.close());
    runInAction(() => (this.production = undefined));
  }
}
