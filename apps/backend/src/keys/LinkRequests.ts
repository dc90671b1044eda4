import {
  LINK_LIFE_MS,
  type CheckedInput,
  type LinkRequest,
} from "@bandstand/protocol";
import type { App } from "../app";
import { refuse } from "../failures";
import { toUser } from "../realtime/topics";
import { nameOfSession } from "./devices";

type Opening = Pick<LinkRequest, "commitment" | "device" | "name">;

/** Relays the steps of linking between one user's devices. It is trusted with none of them. */
export class LinkRequests {
  private readonly key: string;

  constructor(
    private readonly app: App,
    private readonly userId: string,
  ) {
    this.key = `links:${userId}`;
  }

  async list(): Promise<LinkRequest[]> {
    const { state } = this.app.services;
    return Promise.all(
      (await this.openings()).map(async ([, opening]) => {
        const steps = await state.getAll(this.stepsKey(opening));
        return {
          ...opening,
          challenge: steps.get("challenge") ?? null,
          reveal: steps.get("reveal") ?? null,
          proof: steps.get("proof") ?? null,
        };
      }),
    );
  }

  /** A session has one request at a time. */
  async open(
    sessionId: string,
    input: CheckedInput<"requestLink">,
  ): Promise<void> {
    const name = (await nameOfSession(this.app, sessionId)) || null;
    const opening = JSON.stringify({ ...input, name } satisfies Opening);
    await this.app.services.state.set(
      this.key,
      sessionId,
      opening,
      LINK_LIFE_MS,
    );
    await this.announce();
  }

  async advance(input: CheckedInput<"advanceLink">): Promise<void> {
    const { commitment, step, value } = input;
    const { state } = this.app.services;
    const openings = await this.openings();
    if (!openings.some(([, opening]) => opening.commitment === commitment)) {
      refuse("link_unknown");
    }
    const key = this.stepsKey(input);
    await state.claim(key, step, value, LINK_LIFE_MS);
    if ((await state.get(key, step)) !== value) refuse("link_taken");
    await this.announce();
  }

  async end(matches: (opening: Opening) => boolean): Promise<void> {
    const ended = (await this.openings()).filter(([, each]) => matches(each));
    for (const [sessionId] of ended) {
      await this.app.services.state.take(this.key, sessionId);
    }
    if (ended.length > 0) await this.announce();
  }

  private async openings(): Promise<[sessionId: string, Opening][]> {
    const stored = await this.app.services.state.getAll(this.key);
    return [...stored].map(([id, json]) => [id, JSON.parse(json) as Opening]);
  }

  private stepsKey({ commitment }: { commitment: string }): string {
    return `${this.key}:${commitment}`;
  }

  private async announce(): Promise<void> {
    const links = await this.list();
    await this.app.announce(toUser(this.userId), {
      type: "links.update",
      links,
    });
  }
}
