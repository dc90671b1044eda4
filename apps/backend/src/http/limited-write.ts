import type { Rate } from "@bandstand/protocol";
import type { App } from "../app";
import type { Tx } from "../db/Tx";

/** Makes handlers that spend from one rate limit of the caller's, and then run an action. */
export function limitedWrite(app: App, name: string, rate: Rate) {
  return <Input, Answer>(
      action: (tx: Tx, userId: string, input: Input) => Promise<Answer>,
    ) =>
    async (call: { userId: string; input: Input }): Promise<Answer> => {
      await app.limit(`${name}:${call.userId}`, rate);
      return app.write((tx) => action(tx, call.userId, call.input));
    };
}
