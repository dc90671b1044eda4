import type { EncryptedEnvelope, Message } from "@bandstand/protocol";
import { z } from "zod";
import type { Context, Records } from "./context";
import { insist } from "./formats/insist";

const MARKS_PER_CONVERSATION = 2000;
const SAVE_AFTER_MS = 500;

/** The last edit that was opened of one envelope, and where its message stood then. */
const markSchema = z.tuple([z.int(), z.int(), z.int()]);
const marksSchema = z.array(z.tuple([z.string(), markSchema]));
type Marks = Map<string, [edit: number, seq: number, rev: number]>;

/** Notices an envelope that the backend serves again as though it were new. */
export class ReplayGuard {
  private readonly byConversation = new Map<string, Marks>();
  private readonly unsaved = new Set<string>();
  private readonly records: Records<z.infer<typeof marksSchema>>;

  constructor(private readonly context: Context) {
    this.records = context.records("opened", marksSchema);
  }

  isReady(conversationId: string): boolean {
    return this.byConversation.has(conversationId);
  }

  async restore(conversationId: string): Promise<void> {
    if (this.isReady(conversationId)) return;
    const stored = await this.records.get(conversationId);
    if (this.isReady(conversationId)) return;
    this.byConversation.set(conversationId, new Map(stored));
  }

  /** Refuses a message that moved, and an earlier edit under a later `rev`. */
  admit({ seq, rev }: Message, envelope: EncryptedEnvelope): void {
    const { conversationId, messageId, kind, senderId, edit } = envelope;
    const marks = this.byConversation.get(conversationId);
    insist(marks);
    const name =
      kind === "message" ? messageId : `${messageId}/${kind}/${senderId}`;
    const [seenEdit, seenSeq, seenRev] = marks.get(name) ?? [-1, seq, rev];
    insist(seq === seenSeq && (edit >= seenEdit || rev < seenRev));
    if (edit <= seenEdit) return;

    marks.set(name, [edit, seq, rev]);
    this.saveSoon(conversationId, marks);
  }

  private saveSoon(conversationId: string, marks: Marks): void {
    if (this.unsaved.has(conversationId)) return;
    this.unsaved.add(conversationId);
    const { clock, inBackground } = this.context;
    clock.after(SAVE_AFTER_MS, () => {
      this.unsaved.delete(conversationId);
      const newestFirst = [...marks].sort(([, a], [, b]) => b[2] - a[2]);
      for (const [name] of newestFirst.splice(MARKS_PER_CONVERSATION)) {
        marks.delete(name);
      }
      inBackground(this.records.put(conversationId, newestFirst));
    });
  }
}
