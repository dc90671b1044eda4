import { Refusal } from "@bandstand/protocol";
import type { LegendListRef } from "@legendapp/list/react-native";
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
import type { Conversation } from "../../stores/conversations/Conversation";
import type { HeldMessage } from "../../stores/conversations/HeldMessage";
import type { Profile } from "../../stores/Profile";
import { firstAfter } from "./rows";

export const FLASH_MS = 2000;
/** How far down the screen a message lands after a jump. */
export const LANDING_SHARE = 0.3;
const TRIM_ABOVE_MESSAGES = 250;
const TRIM_TO_MESSAGES = 150;
/** Past this, what arrives below a reader who has scrolled up is left to be paged in. */
const MOST_HELD_WHILE_AWAY = 700;

export type Edge = "older" | "newer";
type Place = Parameters<Conversation["jumpTo"]>[0];
type List = Pick<LegendListRef, "scrollToKey" | "scrollToEnd">;

/** Which part of a conversation is on screen, and the ways to move it. */
export class Viewport {
  /** Where the list starts. A jump to another page mounts a new list, on this message. */
  start: { key: number; messageId?: string } = { key: 0 };
  readonly flashing = observable.map<string, true>();
  readonly pagingErrors = observable.map<Edge, unknown>([], { deep: false });
  private isAtListEnd = false;
  private isJumping = false;
  private readonly paging = new Set<Edge>();
  private list: List | null = null;

  constructor(
    private readonly profile: Profile,
    private readonly conversation: Conversation,
  ) {
    makeObservable<this, "isAtListEnd" | "isJumping">(this, {
      start: observableRef,
      isAtListEnd: observable,
      isJumping: observable,
      isAtPresent: computed,
    });
  }

  get isAtPresent(): boolean {
    const { hasNewer } = this.conversation.history;
    return this.isAtListEnd && !this.isJumping && !hasNewer;
  }

  attach(list: List | null): void {
    this.list = list;
  }

  readonly setAtListEnd = action((isAtEnd: boolean): void => {
    this.isAtListEnd = isAtEnd;
  });

  /** Keeps memory flat in a busy room, until the returned function is called. */
  keepTrimmed(): () => void {
    const { history } = this.conversation;
    const stopAtPresent = autorun(() => {
      if (this.isAtPresent && history.messages.length > TRIM_ABOVE_MESSAGES) {
        this.conversation.trim(TRIM_TO_MESSAGES);
      }
    });
    const stopWhileAway = reaction(
      () => history.messages.at(-1),
      () => {
        if (this.list && !this.isAtPresent)
          history.trimTo("oldest", MOST_HELD_WHILE_AWAY);
      },
    );
    return () => {
      stopAtPresent();
      stopWhileAway();
    };
  }

  /** A failure is left in `pagingErrors`. */
  async page(edge: Edge): Promise<void> {
    if (this.isJumping || this.paging.has(edge)) return;
    this.paging.add(edge);
    runInAction(() => this.pagingErrors.delete(edge));
    try {
      if (edge === "older") await this.conversation.loadOlder();
      else await this.conversation.loadNewer();
    } catch (error) {
      runInAction(() => this.pagingErrors.set(edge, error));
    } finally {
      this.paging.delete(edge);
    }
  }

  async showMessage(messageId: string): Promise<void> {
    const find = () =>
      this.conversation.history.messages.find(({ id }) => id === messageId);
    await this.show(find, { around: messageId });
    if (!find()) throw new Refusal("message_deleted");

    runInAction(() => this.flashing.set(messageId, true));
    this.profile.services.clock.after(
      FLASH_MS,
      action(() => this.flashing.delete(messageId)),
    );
  }

  showFirstAfter(seq: number): Promise<void> {
    return this.show(() => firstAfter(this.conversation.history, seq), {
      aroundSeq: seq + 1,
    });
  }

  async showPresent(): Promise<void> {
    if (this.conversation.history.hasNewer) await this.jump({});
    else void this.list?.scrollToEnd({ animated: false });
  }

  private async show(
    find: () => HeldMessage | undefined,
    place: Place,
  ): Promise<void> {
    const key = find()?.id;
    if (!key) {
      await this.jump(place, find);
    } else if (this.list) {
      void this.list.scrollToKey({
        key,
        viewPosition: LANDING_SHARE,
        animated: false,
      });
    } else {
      this.restartAt(key);
    }
  }

  private async jump(
    place: Place,
    find?: () => HeldMessage | undefined,
  ): Promise<void> {
    runInAction(() => (this.isJumping = true));
    try {
      await this.conversation.jumpTo(place);
      this.restartAt(find?.()?.id);
    } finally {
      runInAction(() => (this.isJumping = false));
    }
  }

  private readonly restartAt = action((messageId?: string): void => {
    this.start = { key: this.start.key + 1, messageId };
    this.isAtListEnd = false;
    this.pagingErrors.clear();
  });
}
