import {
  isRefusal,
  Refusal,
  streamSetupSchema,
  type LiveStream,
  type StreamCard,
  type StreamSetup,
} from "@bandstand/protocol";
import {
  action,
  computed,
  makeObservable,
  observable,
  observableRef,
  runInAction,
} from "mobx";
import { z } from "zod";
import type { Profile } from "../Profile";
import { Publisher, type StreamSource } from "./Publisher";
import { StreamChatLog } from "./StreamChatLog";

const draftSchema = streamSetupSchema.extend({
  accountIds: z.array(z.string()),
  title: z.string(),
});

/** The user's one stream, on whichever of their devices, and the friends who are live. */
export class LiveStore {
  readonly chat: StreamChatLog;
  /** The set-up form, as it was last left. */
  draft = draftSchema.parse({ accountIds: [], title: "" });
  /** Present while the stream is this device's to send, in `error` too. */
  source: StreamSource | undefined = undefined;
  overlayUri: string | undefined = undefined;
  isCovered = false;
  private reported: LiveStream | undefined = undefined;
  /** This device has given up, whether or not the host can say so. */
  private isCutOff = false;
  private readonly cards = observable.map<string, StreamCard>([], {
    deep: false,
  });
  private publisher: Publisher | undefined;
  private stoppedId: string | undefined;

  constructor(private readonly profile: Profile) {
    const { events, lifetime, api } = profile;
    this.chat = new StreamChatLog(profile, () => this.reported?.threadId);
    makeObservable<this, "reported" | "isCutOff" | "take" | "cutOff">(this, {
      draft: observableRef,
      source: observableRef,
      overlayUri: observable,
      isCovered: observable,
      reported: observableRef,
      isCutOff: observable,
      stream: computed,
      isStreaming: computed,
      friends: computed,
      keepDraft: action,
      setCovered: action,
      take: action,
      cutOff: action,
    });
    lifetime.onEnd(() => this.hangUp());

    events.on("ready", ({ streams: { own, friends } = { friends: [] } }) => {
      this.cards.replace(friends.map((card) => [card.userId, card]));
      this.take(own);
      this.sendCover();
      if (own && own.id === this.stoppedId)
        lifetime.inBackground(api.stopStream({ streamId: own.id }));
    });
    events.on("stream.update", ({ stream }) => this.take(stream));
    events.on("stream.overlay", ({ png }) => {
      this.overlayUri = `data:image/png;base64,${png}`;
    });
    events.on("friend.live", ({ userId, stream }) => {
      if (stream) this.cards.set(userId, stream);
      else this.cards.delete(userId);
    });
    events.on("friendship.update", ({ user, state }) => {
      if (state !== "accepted") this.cards.delete(user.id);
    });
  }

  /** Undefined while `idle`. */
  get stream(): LiveStream | undefined {
    const { reported } = this;
    return reported && this.isCutOff && reported.state !== "error"
      ? { ...reported, state: "error", problem: "stream_lost" }
      : reported;
  }

  get isStreaming(): boolean {
    return this.reported !== undefined;
  }

  get isSending(): boolean {
    return this.source !== undefined;
  }

  get friends(): StreamCard[] {
    return this.profile.link.isOffline ? [] : [...this.cards.values()];
  }

  async restore(): Promise<void> {
    const shelf = this.profile.shelf("stream", draftSchema);
    this.keepDraft((await shelf.get("draft")) ?? {});
    this.profile.lifetime.keepSaved(
      () => this.draft,
      (draft) => shelf.put("draft", draft),
    );
  }

  keepDraft(change: Partial<StreamSetup>): void {
    this.draft = { ...this.draft, ...change };
  }

  /** The source's tracks stay the caller's to release. */
  async start(setup: StreamSetup, source: StreamSource): Promise<void> {
    const { api, link } = this.profile;
    if (link.state !== "ready") throw new Refusal("offline");
    const { iceServers } = await api.getIceServers();
    const stream = await api.startStream(setup);
    if (this.reported?.id !== stream.id) this.take(stream);
    if (!this.reported) return;
    runInAction(() => (this.source = source));
    if (this.reported.state === "error") return;
    this.publisher = new Publisher(this.profile, source, iceServers);
    this.publisher.start(() => this.cutOff());
  }

  /** Leaves `error`, which nothing else does. While live, it retries the destinations that failed. */
  async reconnect(source = this.source): Promise<void> {
    const { api, link } = this.profile;
    const ask = (): Promise<void> => link.request({ type: "stream.reconnect" });
    if (this.stream?.state !== "error") return ask();
    if (!source) throw new Refusal("camera_unavailable");

    const { iceServers } = await api.getIceServers();
    this.hangUp();
    const publisher = new Publisher(this.profile, source, iceServers);
    this.publisher = publisher;
    try {
      await ask();
    } catch (error) {
      this.hangUp();
      throw error;
    }
    if (this.publisher !== publisher) return;
    runInAction(() => {
      this.source = source;
      this.isCutOff = false;
    });
    this.sendCover();
    publisher.start(() => this.cutOff());
  }

  /** Sending ends at once, even offline. The host is then told when it is back. */
  async stop(): Promise<void> {
    const { reported, isSending } = this;
    if (!reported) return;
    if (isSending) this.take({ ...reported, state: "ended" });
    try {
      await this.profile.api.stopStream({ streamId: reported.id });
    } catch (error) {
      if (!isSending || !isRefusal(error, "offline")) throw error;
    }
  }

  setCovered(isCovered: boolean): void {
    this.isCovered = isCovered;
    this.sendCover();
  }

  private sendCover(): void {
    if (this.isSending)
      this.profile.link.send({ type: "stream.cover", isUp: this.isCovered });
  }

  private take(news: LiveStream | undefined): void {
    if (news?.state === "ended") this.stoppedId = news.id;
    const before = this.reported;
    const stream = news?.id === this.stoppedId ? undefined : news;
    this.reported = stream;
    const [wasDown, isDown] = [before, stream].map(
      (one) => one?.state === "error",
    );

    if (stream?.id !== before?.id) {
      this.chat.entries = [];
      this.letGo();
    } else if (isDown && !wasDown) {
      this.hangUp();
    } else if (wasDown && !isDown && !this.publisher) {
      // Another device has reconnected it.
      this.letGo();
    }
  }

  private cutOff(): void {
    this.hangUp();
    this.isCutOff = true;
  }

  private hangUp(): void {
    this.publisher?.close();
    this.publisher = undefined;
  }

  private letGo(): void {
    this.hangUp();
    this.source = this.overlayUri = undefined;
    this.isCovered = this.isCutOff = false;
  }
}
