import type { Message, Unread } from "@bandstand/protocol";
import {
  action,
  computed,
  makeObservable,
  observable,
  observableRef,
  observableStruct,
  reaction,
  runInAction,
} from "mobx";
import type { Conversation } from "../../stores/conversations/Conversation";
import type { Profile } from "../../stores/Profile";
import { firstAfter } from "./rows";
import type { Viewport } from "./Viewport";

/**
 * Marks a conversation read, and remembers where its reader had got to: the
 * line stays on screen after the badge has gone. Nothing is marked read until
 * they have seen both the line and the end, or have said that they are done.
 */
export class Bookmark {
  /** The line comes after the message with this seq. */
  afterSeq: number | undefined = undefined;
  count = 0;
  /** The mentions after the line that have yet to be jumped to. */
  mentionSeqs: number[] = [];
  isOnScreen = false;
  private hasSeenLine = false;
  /** From top to bottom. */
  private visibleRowIds: string[] = [];
  private visitedMentionSeq = 0;
  /** The reader chose "Mark unread", which holds until they leave or write. */
  private isHeld = false;

  constructor(
    private readonly profile: Profile,
    private readonly conversation: Conversation,
    private readonly viewport: Viewport,
  ) {
    makeObservable<this, "isHeld" | "hasSeenLine" | "visibleRowIds">(this, {
      afterSeq: observable,
      count: observable,
      mentionSeqs: observableStruct,
      hasSeenLine: observable,
      isOnScreen: observable,
      isHeld: observable,
      firstUnreadId: computed,
      setOnScreen: action,
      visibleRowIds: observableRef,
      isLineAbove: computed,
      setVisibleRows: action,
      passLine: action,
      markUnread: action,
      clear: action,
    });
  }

  get firstUnreadId(): string | undefined {
    if (this.afterSeq === undefined) return undefined;
    return firstAfter(this.conversation.history, this.afterSeq)?.id;
  }

  /** The line has yet to be seen, and is somewhere over the top of the screen. */
  get isLineAbove(): boolean {
    const { afterSeq, firstUnreadId } = this;
    const [topRowId = ""] = this.visibleRowIds;
    if (afterSeq === undefined || this.hasSeenLine) return false;
    const { history } = this.conversation;
    const top = history.get(topRowId) ?? history.messages[0];
    return !!top && top.seq > afterSeq && top.id !== firstUnreadId;
  }

  /** Catching up adds its rows before the list moves, so being at the end proves nothing. */
  private get hasSeenWhatIsNew(): boolean {
    const { afterSeq, visibleRowIds } = this;
    if (afterSeq === undefined || this.hasSeenLine) return true;
    return (
      !this.isLineAbove &&
      this.conversation.history.messages.every(
        ({ id, seq }) => seq <= afterSeq || visibleRowIds.includes(id),
      )
    );
  }

  /** Follows the badge until the returned function is called. */
  follow(): () => void {
    const { profile, conversation, viewport } = this;
    return reaction(
      () => ({
        unread: profile.unreads.in(conversation.id),
        rev: conversation.rev ?? -1,
        isReading:
          this.isOnScreen &&
          !this.isHeld &&
          profile.link.inForeground &&
          viewport.isAtPresent &&
          this.hasSeenWhatIsNew,
      }),
      ({ unread, rev, isReading }) => {
        if (!unread) return;
        // The end of a cached history is not the end of the conversation.
        if (isReading && rev >= unread.rev) {
          this.passLine();
          this.readAll();
        } else {
          this.placeLine(unread);
        }
      },
      { fireImmediately: true },
    );
  }

  setOnScreen(isOnScreen: boolean): void {
    this.isOnScreen = isOnScreen;
    if (isOnScreen) return;
    this.isHeld = false;
    if (!this.profile.unreads.in(this.conversation.id))
      this.afterSeq = undefined;
  }

  setVisibleRows(rowIds: string[]): void {
    this.visibleRowIds = rowIds;
  }

  /** Someone who scrolls or reads on from the line needs no way back to it. */
  passLine(): void {
    if (this.visibleRowIds.includes(this.firstUnreadId ?? ""))
      this.hasSeenLine = true;
  }

  async showNextMention(): Promise<void> {
    const [seq, ...rest] = this.mentionSeqs;
    if (seq === undefined) return;
    await this.viewport.showFirstAfter(seq - 1);
    this.visitedMentionSeq = seq;
    runInAction(() => (this.mentionSeqs = rest));
  }

  markUnread(message: Message): Promise<void> {
    this.isHeld = true;
    return this.profile.unreads.markUnread(message).catch(
      action((error: unknown) => {
        this.isHeld = false;
        throw error;
      }),
    );
  }

  /** The reader is done with what was new, wherever they have scrolled to. */
  clear(): void {
    this.isHeld = false;
    this.afterSeq = undefined;
    this.readAll();
  }

  private readAll(): void {
    const { unreads } = this.profile;
    const unread = unreads.in(this.conversation.id);
    if (unread) unreads.readThrough(unread.conversationId, unread.rev);
  }

  private placeLine({ readSeq, count, mentionSeqs }: Unread): void {
    if (readSeq !== this.afterSeq) {
      this.hasSeenLine = false;
      this.visitedMentionSeq = 0;
    }
    this.afterSeq = readSeq;
    this.count = count;
    this.mentionSeqs = mentionSeqs.filter(
      (seq) => seq > this.visitedMentionSeq,
    );
  }
}
