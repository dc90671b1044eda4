import {
  Refusal,
  type DeckAction,
  type DeckState,
  type ErrorCode,
} from "@bandstand/protocol";
import { Mutex } from "async-mutex";
import {
  action,
  makeObservable,
  observable,
  observableRef,
  reaction,
} from "mobx";
import type { ConversationRef } from "../../conversations/Conversation";
import type { LocalFile } from "../../files/device";
import { Lifetime } from "../../Lifetime";
import type { DeckTarget } from "./Desk";
import type { Engine, EngineOptions, Take } from "./engine";
import { Feeds, keyOf, type Rig } from "./Feeds";
import { Mixer, PHONE } from "./Mixer";

type Status = Pick<
  Production,
  "isBuffering" | "recordingSince" | "fault" | "takes"
>;

/** Our own studio at work: the scene on air, its sound, and what is recorded of them. */
export class Production implements DeckTarget {
  readonly mixer: Mixer;
  readonly feeds: Feeds;
  readonly program: Engine["program"];
  isBuffering = false;
  recordingSince: number | null = null;
  /** Why recording last stopped by itself. */
  fault: ErrorCode | null = null;
  /** Absent until the disk has been read. */
  takes: Take[] | undefined = undefined;
  private readonly engine: Engine;
  private readonly lifetime: Lifetime;
  /** By user, not by profile, so that an ended session does not erase a night's recording. */
  private readonly folder: string;
  private readonly oneAtATime = new Mutex();

  constructor(
    private readonly rig: Omit<Rig, "engine" | "mixer">,
    openEngine: (options: EngineOptions) => Engine,
  ) {
    const { profile, setup, downlink } = rig;
    makeObservable<this, "note">(this, {
      isBuffering: observable,
      recordingSince: observable,
      fault: observable,
      takes: observableRef,
      note: action,
    });
    const lifetime = (this.lifetime = new Lifetime(profile.services));
    this.folder = `takes/${profile.userId}`;
    const engine = (this.engine = openEngine({
      folder: this.folder,
      onFault: (error, isBuffering) => this.onFault(error, isBuffering),
    }));
    this.program = engine.program;
    this.mixer = new Mixer(profile.services, lifetime, setup, engine);
    this.feeds = new Feeds({ ...rig, engine, mixer: this.mixer }, lifetime);

    const follow = <T>(read: () => T, apply: (now: T, before?: T) => void) =>
      lifetime.onEnd(reaction(read, apply, { fireImmediately: true }));
    follow(
      () => setup.data.height,
      () => lifetime.inBackground(engine.resize(setup.size)),
    );
    follow(
      () => setup.scene,
      (scene, before) => {
        const layers = (scene?.sources ?? [])
          .filter(({ isHidden }) => !isHidden)
          .map((source) => {
            const { rect, isCropped } = source;
            return { key: keyOf(source), rect, isCropped };
          });
        const isSwitch = before && before.id !== scene?.id;
        const fadeMs = isSwitch ? setup.data.fadeMs : 0;
        lifetime.inBackground(engine.show(layers, fadeMs));
      },
    );
    follow(
      () => downlink.camera?.audio,
      (track) => this.mixer.plug(PHONE, track),
    );
    lifetime.inBackground(this.readTakes());
    if (setup.data.keepsReplay) {
      lifetime.inBackground(this.perform({ kind: "buffer", on: true }));
    }
  }

  get deck(): DeckState {
    const { setup } = this.rig;
    const { isBuffering, recordingSince, fault } = this;
    return {
      target: "studio",
      isReady: true,
      scenes: setup.data.scenes.map(({ id, name }) => ({ id, name })),
      activeSceneId: setup.scene?.id ?? null,
      isMuted: this.mixer.isVoiceMuted,
      isBuffering,
      recordingSince,
      fault,
    };
  }

  async perform(wanted: DeckAction): Promise<void> {
    if (wanted.kind === "scene") this.rig.setup.show(wanted.sceneId);
    else if (wanted.kind === "mute") this.mixer.muteVoice(wanted.on);
    else {
      await this.oneAtATime.runExclusive(() => {
        if (wanted.kind === "clip") return this.saveClip();
        const { kind, on } = wanted;
        return kind === "buffer" ? this.buffer(on) : this.record(on);
      });
    }
  }

  dismissFault(): void {
    this.note({ fault: null });
  }

  async openTake({ name }: Take): Promise<LocalFile> {
    const { kept } = this.rig.profile.services.files;
    const file = await kept.open(`${this.folder}/${name}`, "video/mp4");
    if (!file) throw new Refusal("file_unreadable");
    return file;
  }

  async deleteTake({ name }: Take): Promise<void> {
    await this.rig.profile.services.files.kept.remove(`${this.folder}/${name}`);
    await this.readTakes();
  }

  /** Queues it like any message with a video, under the same limits. */
  async postTake(take: Take, to: ConversationRef): Promise<void> {
    const { files, outbox } = this.rig.profile;
    const picked = { name: take.name, file: await this.openTake(take) };
    const fileIds = files.staging.attach(to, [picked]).map(({ id }) => id);
    try {
      const [rejection] = files.staging.rejections.get(to.id) ?? [];
      if (rejection) throw rejection.error;
      await outbox.add(to, { body: "", fileIds });
    } catch (error) {
      files.staging.dismissRejections(to.id);
      await files.staging.discard(fileIds);
      throw error;
    }
  }

  /** Resolves once a recording in hand is safely finished. */
  close(): Promise<void> {
    this.lifetime.end();
    return this.oneAtATime.runExclusive(() => this.engine.close());
  }

  private async buffer(on: boolean): Promise<void> {
    await this.engine.setBuffering(on);
    this.rig.setup.change({ keepsReplay: on });
    this.note({ isBuffering: on });
  }

  private async record(on: boolean): Promise<void> {
    if (on === (this.recordingSince !== null)) return;
    try {
      await this.engine.setRecording(on);
      const now = this.rig.profile.services.clock.now();
      if (on) this.note({ recordingSince: now, fault: null });
    } finally {
      if (!on) this.note({ recordingSince: null });
      this.lifetime.inBackground(this.readTakes());
    }
  }

  private async saveClip(): Promise<void> {
    if (!this.isBuffering) throw new Refusal("replay_stopped");
    await this.engine.saveClip();
    this.lifetime.inBackground(this.readTakes());
  }

  private onFault(error: unknown, isBuffering: boolean): void {
    const fault = error instanceof Refusal ? error.code : "studio_failed";
    this.note({ fault, isBuffering, recordingSince: null });
    // Its user may be reading chat, and must not believe that it still records.
    this.rig.profile.services.reportError(error);
    this.lifetime.inBackground(this.readTakes());
  }

  private async readTakes(): Promise<void> {
    this.note({ takes: await this.engine.listTakes() });
  }

  private note(changes: Partial<Status>): void {
    Object.assign(this, changes);
  }
}
