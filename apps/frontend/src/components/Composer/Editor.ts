import { messageBody, parseOrRefuse } from "@bandstand/protocol";
import {
  action,
  computed,
  makeObservable,
  observableRef,
  observableStruct,
} from "mobx";
import type { Conversation } from "../../stores/conversations/Conversation";
import type { Draft } from "../../stores/conversations/DraftStore";
import type { HeldMessage } from "../../stores/conversations/HeldMessage";
import type { Composition, Unsent } from "../../stores/outbox/Unsent";
import type { Profile } from "../../stores/Profile";
import {
  customEmojiToNames,
  namesToEmoji,
  type KnownEmoji,
} from "../Emoji/typedNames";

export interface TextRange {
  start: number;
  end: number;
}

/** Everything that can be done to one conversation's draft. */
export class Editor {
  selection: TextRange;
  /** Each new value asks the field to take the focus, with its caret there. */
  focusRequest: { caret: number } | undefined = undefined;
  private knownEmoji: KnownEmoji = [];

  constructor(
    private readonly profile: Profile,
    private readonly conversation: Conversation,
    private readonly onSent: () => void,
  ) {
    this.selection = { start: this.text.length, end: this.text.length };
    makeObservable(this, {
      selection: observableStruct,
      focusRequest: observableRef,
      text: computed,
      editingId: computed,
      replyToId: computed,
      canSubmit: computed,
      select: action,
      focus: action,
      replace: action,
      wrap: action,
    });
  }

  /** What the field shows: the edit in progress, or else the draft. */
  get text(): string {
    return this.draft.edit?.text ?? this.draft.text;
  }

  get editingId(): string | undefined {
    return this.draft.edit?.messageId;
  }

  get replyToId(): string | undefined {
    return this.draft.replyToId;
  }

  get canSubmit(): boolean {
    return (
      this.text.trim() !== "" ||
      this.fileIds.length > 0 ||
      this.editingId !== undefined
    );
  }

  type(text: string): void {
    this.setText(text);
    if (text && !this.editingId)
      this.profile.typing.announce(this.conversation.id);
  }

  select(selection: TextRange): void {
    this.selection = selection;
  }

  focus(caret = this.text.length): void {
    this.selection = { start: caret, end: caret };
    this.focusRequest = { caret };
  }

  /** What a `:name:` in the field stands for. */
  learnEmoji(known: KnownEmoji): void {
    this.knownEmoji = known;
  }

  replace({ start, end }: TextRange, inserted: string): void {
    const before = this.text.slice(0, start);
    let text = this.asTyped(inserted);
    // A name is read as one only when it stands apart from other words.
    if (text !== inserted)
      text = `${/\S$/.test(before) ? " " : ""}${text.trimEnd()} `;
    this.type(before + text + this.text.slice(end));
    this.focus(Math.min(start + text.length, this.text.length));
  }

  insert(text: string): void {
    this.replace(this.selection, text);
  }

  /** Puts marks around the selection and leaves the caret inside. A block starts a line of its own. */
  wrap(before: string, after: string, { isBlock = false } = {}): void {
    const { start, end } = this.selection;
    const isMidLine = start > 0 && this.text[start - 1] !== "\n";
    const opening = isBlock && isMidLine ? `\n${before}` : before;
    this.insert(opening + this.text.slice(start, end) + after);
    this.focus(end + opening.length);
  }

  replyTo({ id }: HeldMessage): void {
    this.change({ replyToId: id, edit: undefined });
    this.focus();
  }

  edit({ id, shown }: HeldMessage): void {
    this.change({ edit: { messageId: id, text: this.asTyped(shown.body) } });
    this.focus();
  }

  /** Leaves the edit, or else the reply. */
  cancel(): void {
    this.change(
      this.editingId ? { edit: undefined } : { replyToId: undefined },
    );
  }

  /** Moves a message that did not go from the outbox back into the field. */
  async takeBack(unsent: Unsent): Promise<void> {
    this.restore(unsent);
    this.focus();
    await this.profile.outbox.takeBack(unsent.id);
  }

  /** Sends the draft or saves the edit. A refusal leaves what was typed in place. */
  async submit(): Promise<void> {
    if (!this.canSubmit) return;
    const body = parseOrRefuse(
      messageBody,
      namesToEmoji(this.text, this.knownEmoji),
    );
    if (this.editingId) {
      await this.saveEdit(this.editingId, body);
      return;
    }
    // Emptied before the outbox has stored it, since the next words may be on their way.
    this.change({ text: "" });
    this.select({ start: 0, end: 0 });
    await this.send({ body, fileIds: this.fileIds });
  }

  /** Sends something at once, as the pending reply if there is one. */
  async send(composition: Composition): Promise<void> {
    const whole = { replyToId: this.replyToId, ...composition };
    this.change({ replyToId: undefined });
    try {
      await this.profile.outbox.add(this.conversation, whole);
    } catch (error) {
      this.restore(whole);
      throw error;
    }
    this.onSent();
  }

  private get fileIds(): string[] {
    const { staging } = this.profile.files;
    return staging.tray(this.conversation.id).map(({ id }) => id);
  }

  private get draft(): Draft {
    return this.profile.drafts.get(this.conversation);
  }

  private asTyped(body: string): string {
    return customEmojiToNames(body, this.knownEmoji);
  }

  private change(changes: Partial<Draft>): void {
    this.profile.drafts.change(this.conversation, changes);
  }

  private setText(text: string): void {
    const { edit } = this.draft;
    this.change(edit ? { edit: { ...edit, text } } : { text });
  }

  private restore({
    body,
    replyToId,
  }: Pick<Unsent, "body" | "replyToId">): void {
    this.change({
      text: [this.asTyped(body), this.draft.text].filter(Boolean).join("\n"),
      replyToId: replyToId ?? this.replyToId,
    });
  }

  private async saveEdit(messageId: string, body: string): Promise<void> {
    const { conversation, text } = this;
    // The draft outlives the page that its message was on.
    await conversation.loadQuoted(messageId);
    const held = conversation.history.get(messageId);
    if (held && held.shown.body !== body) await held.edit(body);
    if (this.editingId === messageId && this.text === text) this.cancel();
  }
}
