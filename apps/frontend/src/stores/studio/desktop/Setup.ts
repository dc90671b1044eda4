import { newId } from "@bandstand/client";
import { Refusal } from "@bandstand/protocol";
import { action, makeObservable, observable, observableShallow } from "mobx";
import type { Size } from "../../files/device";
import type { Lifetime } from "../../Lifetime";
import type { Profile } from "../../Profile";
import {
  firstPlaceOf,
  setupSchema,
  shifted,
  STUDIO_LIMITS,
  type Content,
  type Fader,
  type Scene,
  type SetupData,
  type Source,
} from "./scenes";

/** The studio's scenes and settings, saved on this device as they change. */
export class Setup {
  selectedId: string | undefined = undefined;

  private constructor(
    private readonly profile: Profile,
    readonly data: SetupData,
  ) {
    makeObservable(this, {
      data: observableShallow,
      selectedId: observable,
      change: action,
      select: action,
      addSource: action,
    });
  }

  static async restore(profile: Profile, lifetime: Lifetime): Promise<Setup> {
    const shelf = profile.shelf("studio", setupSchema);
    const stored = (await shelf.get("setup")) ?? setupSchema.parse({});
    const setup = new Setup(profile, stored);
    const save = (data: SetupData) => shelf.put("setup", data);
    lifetime.keepSaved(() => ({ ...setup.data }), save);
    lifetime.onEnd(() => {
      const { lifetime: signedIn } = profile;
      if (!signedIn.hasEnded) signedIn.inBackground(save(setup.data));
    });
    return setup;
  }

  get size(): Size {
    const { height } = this.data;
    return { width: (height * 16) / 9, height };
  }

  /** The one on air, which is also the one being edited. */
  get scene(): Scene | undefined {
    const { scenes, activeSceneId } = this.data;
    return scenes.find(({ id }) => id === activeSceneId) ?? scenes[0];
  }

  /** Those of every scene. */
  get allSources(): Source[] {
    return this.data.scenes.flatMap(({ sources }) => sources);
  }

  change(changes: Partial<SetupData>): void {
    Object.assign(this.data, changes);
  }

  select(sourceId: string | undefined): void {
    this.selectedId = sourceId;
  }

  faderOf(input: string): Fader {
    return this.data.faders[input] ?? { volume: 1, isMuted: false };
  }

  setFader(input: string, changes: Partial<Fader>): void {
    const fader = { ...this.faderOf(input), ...changes };
    this.change({ faders: { ...this.data.faders, [input]: fader } });
  }

  show(activeSceneId: string): void {
    if (!this.data.scenes.some(({ id }) => id === activeSceneId)) {
      throw new Refusal("scene_unknown");
    }
    this.change({ activeSceneId });
  }

  /** Gives its id. It does not go on air by itself. */
  addScene(name: string, copied: Source[] = []): string {
    const { scenes } = this.data;
    if (scenes.length >= STUDIO_LIMITS.scenes) throw new Refusal("scene_limit");
    const id = this.newId();
    const sources = copied.map((source) => ({ ...source, id: this.newId() }));
    this.change({
      scenes: [...scenes, { id, name, sources }],
      activeSceneId: this.scene?.id ?? id,
    });
    return id;
  }

  changeScene(sceneId: string, changes: Partial<Scene>): void {
    this.change({
      scenes: this.data.scenes.map((scene) =>
        scene.id === sceneId ? { ...scene, ...changes } : scene,
      ),
    });
  }

  shiftScene(sceneId: string, places: number): void {
    const scenes = shifted(this.data.scenes, sceneId, places);
    this.change({ scenes, activeSceneId: this.scene?.id });
  }

  removeScene(sceneId: string): void {
    this.change({
      scenes: this.data.scenes.filter(({ id }) => id !== sceneId),
    });
  }

  /** A screen goes behind what is there, and anything else in front. */
  addSource(name: string, content: Content): Source {
    const count = this.scene?.sources.length ?? 0;
    if (count >= STUDIO_LIMITS.sourcesPerScene)
      throw new Refusal("source_limit");
    const id = this.newId();
    const rect = firstPlaceOf(content, count === 0);
    const added = {
      id,
      name,
      content,
      rect,
      isCropped: false,
      isHidden: false,
    };
    this.changeSources((sources) =>
      content.kind === "screen" ? [added, ...sources] : [...sources, added],
    );
    this.select(id);
    return added;
  }

  changeSource(sourceId: string, changes: Partial<Source>): void {
    // In whichever scene it is, since a deck may switch away while it is edited.
    const scenes = this.data.scenes.map((scene) => ({
      ...scene,
      sources: scene.sources.map((source) =>
        source.id === sourceId ? { ...source, ...changes } : source,
      ),
    }));
    this.change({ scenes });
  }

  shiftSource(sourceId: string, places: number): void {
    this.changeSources((sources) => shifted(sources, sourceId, places));
  }

  removeSource(sourceId: string): void {
    this.changeSources((sources) =>
      sources.filter(({ id }) => id !== sourceId),
    );
  }

  newId(): string {
    return newId(this.profile.services.randomBytes);
  }

  private changeSources(change: (sources: Source[]) => Source[]): void {
    const { scene } = this;
    if (!scene) throw new Refusal("scene_unknown");
    this.changeScene(scene.id, { sources: change(scene.sources) });
  }
}
