import { TYPING_REPEAT_MS, type Rate } from "@bandstand/protocol";
import { accessConversation } from "../access";
import type { App } from "../app";
import { eventNotice } from "../services/bus";

/** Past a handful, a reader sees only "several people", so the rest would be traffic for nothing. */
const PER_CONVERSATION: Rate = {
  count: 5,
  periodMs: TYPING_REPEAT_MS,
  burst: 10,
};
const PER_TYPIST: Rate = { count: 3, periodMs: TYPING_REPEAT_MS, burst: 5 };

export async function announceTyping(
  app: App,
  userId: string,
  conversationId: string,
): Promise<void> {
  const { state, bus } = app.services;
  const { audience } = await accessConversation(
    app,
    userId,
    conversationId,
    "send",
  );
  if ((await state.spend(`typist:${userId}`, PER_TYPIST, 1)) > 0) return;
  if ((await state.spend(`typing:${conversationId}`, PER_CONVERSATION, 1)) > 0)
    return;
  const notice = eventNotice(audience, {
    type: "typing",
    conversationId,
    userId,
  });
  await bus.publish([Object.assign(notice, { canWait: true })]);
}
