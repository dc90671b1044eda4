import { Refusal } from "@bandstand/protocol";
import { observable, reaction, runInAction } from "mobx";
import type { PickedFile } from "../../files/device";
import { Lifetime } from "../../Lifetime";
import type { Profile } from "../../Profile";
import type { ScreenCapture } from "../../rtc";
import type { Downlink } from "./Downlink";
import {
  PROGRAM_FRAME_RATE,
  type ChatLine,
  type Engine,
  type Still,
} from "./engine";
import type { Mixer } from "./Mixer";
import type { ContentOf, Source } from "./scenes";
import type { Setup } from "./Setup";

/** A phone's last frame stays this long, which covers a change of link. */
const PHONE_HOLD_MS = 3000;

/** Observable. The newest come last. */
export type ReadChat = (channel: ContentOf<"chat">["channel"]) => ChatLine[];

export interface Rig {
  profile: Profile;
  setup: Setup;
  engine: Engine;
  mixer: Mixer;
  downlink: Downlink;
  readChat: ReadChat;
}

/** Sources with the same key share one picture. */
export function keyOf({ id, content }: Pick<Source, "id" | "content">): string {
  if (content.kind === "screen") return `screen:${content.captureId}`;
  if (content.kind === "webcam") return `webcam:${content.deviceId}`;
  if (content.kind === "image") return `image:${content.imageId}`;
  return content.kind === "phone" ? "phone" : id;
}

/** Keeps a picture in the engine for every scene's sources, so that switching never waits for one. */
export class Feeds {
  /** By key: why a picture would not open. */
  readonly errors = observable.map<string, unknown>([], { deep: false });
  /** The keys of the screens being captured. A browser asks for each again after a restart. */
  readonly sharing = observable.set<string>();
  private readonly open = new Map<string, Lifetime>();

  constructor(
    private readonly rig: Rig,
    private readonly lifetime: Lifetime,
  ) {
    lifetime.onEnd(
      reaction(
        () => rig.setup.allSources,
        (sources) => this.keepOnly(sources),
        { fireImmediately: true },
      ),
    );
    lifetime.onEnd(() => this.open.forEach((feed) => feed.end()));
  }

  /** Gives nothing if the picker is dismissed. */
  private async pickScreen(): Promise<ScreenCapture | undefined> {
    const { openScreen } = this.rig.profile.services.rtc;
    if (!openScreen) throw new Refusal("screen_unavailable");
    return openScreen(this.quality);
  }

  /** Asks which screen or window a source is to show. */
  async share(source: Source): Promise<void> {
    const capture = await this.pickScreen();
    if (!capture) return;
    const key = keyOf(source);
    const feed = this.renew(key);
    const { mixer, profile } = this.rig;
    const { video, audio } = capture;
    runInAction(() => this.sharing.add(key));
    video.addEventListener("ended", () => feed.end());
    mixer.plug(key, audio);
    feed.onEnd(() => {
      runInAction(() => this.sharing.delete(key));
      mixer.plug(key, undefined);
      if (audio) profile.services.rtc.release(audio);
    });
    await this.play(key, feed, video);
    // It may have been removed while the picker was open.
    this.keepOnly(this.rig.setup.allSources);
  }

  async addImage({ name, file }: PickedFile): Promise<void> {
    const { profile, setup, engine } = this.rig;
    const content = { kind: "image", imageId: setup.newId() } as const;
    const key = keyOf({ id: "", content });
    const { kept } = profile.services.files;
    try {
      await engine.setStill(key, { kind: "image", file });
      await kept.write(this.pathOf(key), [await file.read(0, file.size)]);
      setup.addSource(name, content);
    } catch (error) {
      await Promise.all([engine.clear(key), kept.remove(this.pathOf(key))]);
      throw error;
    } finally {
      file.release();
    }
  }

  start(source: Source): void {
    const key = keyOf(source);
    const feed = this.renew(key);
    this.fill(key, feed, source).catch((error: unknown) => {
      if (!feed.hasEnded) runInAction(() => this.errors.set(key, error));
    });
  }

  private get quality() {
    return { ...this.rig.setup.size, frameRate: PROGRAM_FRAME_RATE };
  }

  private pathOf(key: string): string {
    return `${this.rig.profile.id}/studio/${key.replace(":", "-")}`;
  }

  private keepOnly(sources: Source[]): void {
    const wanted = new Map(sources.map((source) => [keyOf(source), source]));
    for (const [key, feed] of this.open) {
      if (wanted.has(key)) continue;
      feed.end();
      this.open.delete(key);
      if (!key.startsWith("image:")) continue;
      const { kept } = this.rig.profile.services.files;
      this.lifetime.inBackground(kept.remove(this.pathOf(key)));
    }
    for (const [key, source] of wanted) {
      if (!this.open.has(key)) this.start(source);
    }
  }

  private renew(key: string): Lifetime {
    this.open.get(key)?.end();
    const feed = new Lifetime(this.rig.profile.services);
    this.open.set(key, feed);
    feed.onEnd(() => {
      runInAction(() => this.errors.delete(key));
      this.lifetime.inBackground(this.rig.engine.clear(key));
    });
    if (this.lifetime.hasEnded) feed.end();
    return feed;
  }

  private async fill(key: string, feed: Lifetime, { id, content }: Source) {
    const { profile, engine } = this.rig;
    const { rtc, files } = profile.services;
    if (content.kind === "webcam") {
      const { deviceId } = content;
      const track = await rtc.openCamera({ deviceId, ...this.quality });
      await this.play(key, feed, track);
      await new Promise((ended) => track.addEventListener("ended", ended));
      await engine.clear(key);
      throw new Refusal("camera_unavailable");
    } else if (content.kind === "image") {
      const file = await files.kept.open(this.pathOf(key));
      if (!file) throw new Refusal("source_image_unreadable");
      await engine.setStill(key, { kind: "image", file });
    } else if (content.kind === "phone") this.followPhone(key, feed);
    else if (content.kind !== "screen") this.followWords(id, feed);
  }

  private async play(key: string, feed: Lifetime, track: MediaStreamTrack) {
    feed.onEnd(() => this.rig.profile.services.rtc.release(track));
    if (!feed.hasEnded) await this.rig.engine.setTrack(key, track);
  }

  private followPhone(key: string, feed: Lifetime): void {
    const { profile, engine, downlink } = this.rig;
    let cancelClear: (() => void) | undefined;
    const clear = () => feed.inBackground(engine.clear(key));
    const take = (track: MediaStreamTrack | undefined) => {
      cancelClear?.();
      if (track) feed.inBackground(engine.setTrack(key, track));
      else cancelClear = profile.services.clock.after(PHONE_HOLD_MS, clear);
    };
    feed.onEnd(
      reaction(() => downlink.camera?.video, take, { fireImmediately: true }),
    );
    feed.onEnd(() => cancelClear?.());
  }

  /** Text and chat are drawn at the size of their frame, so they stay sharp. */
  private followWords(sourceId: string, feed: Lifetime): void {
    const { profile, setup, engine, readChat } = this.rig;
    const find = () => setup.allSources.find(({ id }) => id === sourceId);
    const describe = (): Still | undefined => {
      const source = find();
      if (!source) return undefined;
      const { content, rect } = source;
      const { width, height: programHeight } = setup.size;
      const size = {
        width: Math.round(rect.width * width),
        height: Math.round(rect.height * programHeight),
      };
      if (content.kind === "text") return { ...content, size };
      if (content.kind !== "chat") return undefined;
      const lines = readChat(content.channel);
      return { kind: "chat", lines, size, programHeight };
    };

    const content = find()?.content;
    if (content?.kind === "chat" && content.channel) {
      feed.onEnd(profile.conversations.show(content.channel));
    }
    feed.onEnd(
      reaction(
        describe,
        (still) => still && feed.inBackground(engine.setStill(sourceId, still)),
        {
          fireImmediately: true,
          equals: (a, b) => JSON.stringify(a) === JSON.stringify(b),
        },
      ),
    );
  }
}
