import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { Refusal } from "@bandstand/protocol";
import type { FastifyBaseLogger } from "fastify";
import type { Redis } from "ioredis";
import type { Db } from "../db/database";
import type { Bus, Notice } from "./bus";
import { connectRedis, orBusy } from "./redis";

const CHECK_EVERY_MS = 2000;

interface Post {
  id: string;
  notices: readonly Notice[];
  /** The number of its commit. What follows from no stored change has none. */
  turn?: number;
}

type Listener = Parameters<Bus["listen"]>;

/**
 * The bus of a host with several nodes. Redis keeps nothing, and a node can die
 * between its commit and its post, so commits are numbered in the database.
 * Every node delivers them in that order, and knows when it has missed one.
 */
export class RedisBus implements Bus {
  isDown = true;
  private readonly listeners = new Set<Listener>();
  /** Posts that came before an earlier commit's. */
  private readonly early = new Map<number, Post>();
  /** This node's own posts, until they come back. */
  private readonly awaited = new Map<string, () => void>();
  private readonly closing = new AbortController();
  private readonly channel: string;
  private deliveredTurn = 0;
  /** What the database said at the last check, and so should have come by the next. */
  private dueTurn = 0;
  private watching: Promise<void> | undefined;

  private constructor(
    private readonly sender: Redis,
    private readonly receiver: Redis,
  ) {
    // Unlike keys, channels are common to all of a Redis server's databases.
    this.channel = `bandstand:${sender.options.db}`;
    receiver.on("message", (_, text) => this.receive(JSON.parse(text) as Post));
  }

  static async open(url: string): Promise<RedisBus> {
    return new RedisBus(await connectRedis(url), await connectRedis(url));
  }

  async start(db: Db, log: FastifyBaseLogger): Promise<void> {
    this.receiver.on("close", () => this.goDown(log));
    await this.check(db, log);
    this.watching = this.watch(db, log);
  }

  async stamp(db: Db): Promise<number> {
    const { turn } = await db
      .updateTable("busTurn")
      .set((eb) => ({ turn: eb("turn", "+", 1) }))
      .returning("turn")
      .executeTakeFirstOrThrow();
    return turn;
  }

  async publish(notices: readonly Notice[], turn?: number): Promise<void> {
    if (notices.length === 0) return;
    const post: Post = { id: randomUUID(), notices, turn };
    const delivered = new Promise<void>((resolve) => {
      this.awaited.set(post.id, resolve);
    });
    try {
      const { sender, channel } = this;
      await orBusy(sender, sender.publish(channel, JSON.stringify(post)));
      if (this.isDown) throw new Refusal("busy");
      await delivered;
    } finally {
      this.awaited.delete(post.id);
    }
  }

  listen(...listener: Listener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async close(): Promise<void> {
    this.closing.abort();
    await this.watching;
    this.isDown = true;
    this.sender.disconnect();
    this.receiver.disconnect();
  }

  private receive(post: Post): void {
    if (post.turn === undefined) this.deliver(post);
    else if (post.turn > this.deliveredTurn) this.early.set(post.turn, post);
    // It was given up on, and every socket has a newer snapshot by now.
    else this.awaited.get(post.id)?.();
    this.deliverInTurn();
  }

  private deliverInTurn(): void {
    for (let post; (post = this.early.get(this.deliveredTurn + 1));) {
      this.early.delete(++this.deliveredTurn);
      this.deliver(post);
    }
  }

  private deliver({ id, notices }: Post): void {
    for (const [hear] of this.listeners) hear(notices);
    this.awaited.get(id)?.();
  }

  private async watch(db: Db, log: FastifyBaseLogger): Promise<void> {
    const { signal } = this.closing;
    while (await sleep(CHECK_EVERY_MS, true, { signal }).catch(() => false))
      await this.check(db, log).catch((err: unknown) => this.goDown(log, err));
  }

  private async check(db: Db, log: FastifyBaseLogger): Promise<void> {
    // Also a ping, whose answer comes after every post that Redis has had.
    await this.receiver.subscribe(this.channel);
    const { stream } = this.receiver;
    const { turn } = await db
      .selectFrom("busTurn")
      .select("turn")
      .executeTakeFirstOrThrow();
    if (stream.destroyed) return;

    if (this.isDown || this.deliveredTurn < this.dueTurn) {
      if (this.isDown) log.info("This node is on the bus");
      else log.warn("The bus lost a commit's events, so clients will catch up");
      this.isDown = false;
      this.skipTo(turn);
    }
    this.dueTurn = turn;
  }

  private skipTo(turn: number): void {
    this.reportGap();
    for (const [early, post] of [...this.early].sort(([a], [b]) => a - b)) {
      if (early <= turn && this.early.delete(early)) this.deliver(post);
    }
    this.deliveredTurn = Math.max(this.deliveredTurn, turn);
    this.deliverInTurn();
  }

  private goDown(log: FastifyBaseLogger, err?: unknown): void {
    if (this.isDown) return;
    log.error({ err }, "This node lost the bus, and closes its sockets");
    this.isDown = true;
    this.reportGap();
  }

  private reportGap(): void {
    for (const [, onGap] of this.listeners) onGap?.();
    for (const giveUp of this.awaited.values()) giveUp();
  }
}
