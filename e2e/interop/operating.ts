import { execFile } from "node:child_process";
import { randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import { createApi } from "@bandstand/client";
import { nodeTransport, ScriptedUser, uniqueLogin } from "@bandstand/dev-host";
import { isRefusal } from "@bandstand/protocol";
import { expect, test as base } from "../support/fixtures";
import { REPOSITORY, type Host } from "../support/host";

/** `afterwards` takes what to undo when the test ends, last first. */
export const test = base.extend<{ afterwards: (undo: () => unknown) => void }>({
  // Playwright reads a fixture's needs from this pattern.
  // eslint-disable-next-line no-empty-pattern
  afterwards: async ({}, provide) => {
    const steps = [];
    await provide((undo) => steps.unshift(undo));
    for (const undo of steps) await undo();
  },
});

export async function makeFolder(afterwards) {
  const folder = await mkdtemp(join(tmpdir(), "bandstand-"));
  afterwards(() => rm(folder, { recursive: true }));
  return folder;
}

/** As `npm run admin` does. */
export async function admin(env: Host["env"], ...words: string[]) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ["apps/backend/dist/admin.js", ...words],
    { cwd: REPOSITORY, env },
  );
  return stdout;
}

export async function signUpAt({ url }: { url: string }, name: string) {
  const user = await ScriptedUser.signUp(url, uniqueLogin(name));
  await user.connect();
  return user;
}

export async function signInAt({ url }: Host, { login }: ScriptedUser) {
  const session = await createApi(url, nodeTransport).login(login);
  const user = new ScriptedUser(url, login, session);
  await user.connect();
  return user;
}

/** Keeps sending as the app does: what was not confirmed goes again under the same id. */
export class Talker {
  readonly confirmed: string[] = [];
  private readonly outboxes = new Map<string, string[]>();

  constructor(private readonly conversationId: string) {}

  /** Ends when the host goes away, or when told to and nothing is left over. */
  async talk(user: ScriptedUser, hasMore = () => true): Promise<void> {
    const { conversationId, confirmed, outboxes } = this;
    const unconfirmed = outboxes.get(user.id) ?? [];
    outboxes.set(user.id, unconfirmed);
    async function lane() {
      while (hasMore() || unconfirmed.length > 0) {
        const id = unconfirmed.pop() ?? randomUUID();
        try {
          await user.request({
            type: "message.send",
            id,
            conversationId,
            body: id,
          });
          confirmed.push(id);
        } catch (error) {
          if (!isRefusal(error, "offline", "busy")) throw error;
          return void unconfirmed.push(id);
        }
      }
    }
    await Promise.all(Array.from({ length: 4 }, lane));
  }

  async confirms(count: number): Promise<void> {
    const goal = this.confirmed.length + count;
    await expect
      .poll(() => this.confirmed.length, { intervals: [5], timeout: 60_000 })
      .toBeGreaterThanOrEqual(goal);
  }

  async expectEachStoredOnce(...senders: ScriptedUser[]): Promise<void> {
    for (const sender of senders) await this.talk(sender, () => false);
    const [user] = senders;
    const { conversationId } = this;
    const stored = [];
    for (let hasOlder = true; hasOlder;) {
      const before = stored[0]?.id;
      const page = await user.api.listMessages({
        conversationId,
        before,
        limit: 100,
      });
      stored.unshift(...page.messages);
      ({ hasOlder } = page);
    }
    expect(stored.map(({ body }) => body).sort()).toEqual(
      this.confirmed.toSorted(),
    );
  }
}
