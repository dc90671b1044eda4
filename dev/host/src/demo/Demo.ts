import type { App } from "@bandstand/backend";
import type { Message, ServerDetail } from "@bandstand/protocol";
import type { DEMO_LOGINS } from "../logins";
import type { ScriptedUser } from "../ScriptedUser";
import type { DemoClock } from "./DemoClock";

export type Cast = Record<keyof typeof DEMO_LOGINS, ScriptedUser>;

/** What each part of the demo builds on. */
export interface Demo {
  cast: Cast;
  /** Owned by Ada, with the whole cast in it. */
  crew: ServerDetail;
  generalId: string;
  clock: DemoClock;
  /** For what only an operator can do. */
  app: App;
}

type Line = [speaker: ScriptedUser, body: string, replyTo?: Message];

const MINUTES_BETWEEN_LINES = 2;

/** Plays an exchange, and gives its last message. */
export async function talk(
  { clock }: Pick<Demo, "clock">,
  conversationId: string,
  ...[[speaker, body, replyTo], next, ...rest]: [Line, ...Line[]]
): Promise<Message> {
  clock.pass(MINUTES_BETWEEN_LINES);
  const said = await speaker.say(conversationId, body, {
    replyToId: replyTo?.id,
  });
  return next ? talk({ clock }, conversationId, next, ...rest) : said;
}

export async function react(
  { id: messageId }: Message,
  emoji: string,
  ...people: ScriptedUser[]
): Promise<void> {
  for (const person of people) {
    await person.request({ type: "reaction.add", messageId, emoji });
  }
}
