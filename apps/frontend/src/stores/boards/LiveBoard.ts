import { newId, type Cancel } from "@bandstand/client";
import type {
  BoardChange,
  BoardUpdate,
  CardFields,
  CardLink,
  Channel,
} from "@bandstand/protocol";
import {
  action,
  computed,
  makeObservable,
  observableRef,
  runInAction,
} from "mobx";
import { Lifetime } from "../Lifetime";
import type { Profile } from "../Profile";
import { BoardCache } from "./BoardCache";
import { applyChange, lanesOf, without, type Lane } from "./lanes";

interface Move {
  change: BoardChange;
  /** The rev that the host gave it; infinite until it has answered. */
  rev: number;
}

/**
 * An open board. It applies the host's changes strictly in the order of their
 * revs, so every device ends alike, and shows the user's own moves on top
 * until they are confirmed.
 */
export class LiveBoard {
  readonly channelId: string;
  readonly serverId: string;
  loadError: unknown = undefined;
  private confirmed: Lane[] | undefined = undefined;
  /** Absent while `confirmed` is from the cache, or from an earlier connection. */
  private rev: number | undefined;
  private moves: Move[] = [];
  /** By rev: changes that came ahead of one that is still on its way. */
  private readonly early = new Map<number, BoardChange>();
  private loading: Promise<unknown> | undefined;

  constructor(
    private readonly profile: Profile,
    private readonly channel: Pick<Channel, "id" | "serverId">,
  ) {
    this.channelId = channel.id;
    this.serverId = channel.serverId;
    makeObservable<this, "confirmed" | "moves" | "take">(this, {
      loadError: observableRef,
      confirmed: observableRef,
      moves: observableRef,
      lanes: computed,
      isLoaded: computed,
      take: action,
    });
  }

  get isLoaded(): boolean {
    return this.confirmed !== undefined;
  }

  get lanes(): Lane[] {
    return this.moves.reduce(
      (lanes, { change }) => applyChange(lanes, change),
      this.confirmed ?? [],
    );
  }

  /** Shows the stored copy at once, and keeps the board current until cancelled. */
  open(): Cancel {
    const { events, link, services } = this.profile;
    const lifetime = new Lifetime(services);
    const cache = new BoardCache(this.profile);
    const startOver = () => {
      this.rev = undefined;
      this.early.clear();
      if (link.state === "ready") void this.load();
    };

    lifetime.onEnd(events.on("ready", startOver));
    lifetime.onEnd(events.on("board.update", (update) => this.hear(update)));
    lifetime.inBackground(
      cache
        .read(this.channelId)
        .then(action((lanes) => (this.confirmed ??= lanes))),
    );
    lifetime.keepSaved(
      () => this.confirmed,
      async (lanes) => {
        if (lanes && this.rev !== undefined)
          await cache.write(this.channel, lanes);
      },
    );
    startOver();
    return () => lifetime.end();
  }

  /** A failure is left in `loadError`. */
  async load(): Promise<void> {
    const request = this.profile.api.getBoard({ channelId: this.channelId });
    this.loading = request;
    try {
      const board = await request;
      if (this.loading !== request) return;
      runInAction(() => {
        this.loadError = undefined;
        this.profile.people.add(board);
        if (board.rev < (this.rev ?? 0)) return;
        this.confirmed = lanesOf(board);
        this.rev = board.rev;
        this.catchUp();
      });
    } catch (error) {
      runInAction(() => (this.loadError = error));
    } finally {
      if (this.loading === request) this.loading = undefined;
    }
  }

  /** For a new card or column. A form keeps it, so that a retry adds no second one. */
  makeId(): string {
    return newId(this.profile.services.randomBytes);
  }

  async addColumn(id: string, name: string): Promise<void> {
    const { channelId, profile } = this;
    this.take(await profile.api.addColumn({ channelId, id, name }));
  }

  async renameColumn(columnId: string, name: string): Promise<void> {
    const { channelId, profile } = this;
    this.take(await profile.api.renameColumn({ channelId, columnId, name }));
  }

  async deleteColumn(columnId: string): Promise<void> {
    const { channelId, profile } = this;
    this.take(await profile.api.deleteColumn({ channelId, columnId }));
  }

  moveColumn(columnId: string, position: number): Promise<void> {
    const { channelId, profile } = this;
    return this.showEarly(
      { kind: "columnMoved", columnId, position },
      profile.api.moveColumn({ channelId, columnId, position }),
    );
  }

  async addCard(id: string, column: string, card: CardFields): Promise<void> {
    const { channelId, profile } = this;
    this.take(await profile.api.addCard({ channelId, id, column, ...card }));
  }

  async editCard(cardId: string, changes: Partial<CardFields>): Promise<void> {
    const { channelId, profile } = this;
    this.take(await profile.api.editCard({ channelId, cardId, ...changes }));
  }

  async linkCard(cardId: string, link: CardLink): Promise<void> {
    const { channelId, profile } = this;
    this.take(await profile.api.linkCard({ channelId, cardId, ...link }));
  }

  async deleteCard(cardId: string): Promise<void> {
    const { channelId, profile } = this;
    this.take(await profile.api.deleteCard({ channelId, cardId }));
  }

  /** `position` counts the column's other cards. Without one, the card goes last. */
  moveCard(cardId: string, column: string, position?: number): Promise<void> {
    const { channelId, profile } = this;
    const cards = this.lanes.find(({ id }) => id === column)?.cards ?? [];
    const above = position ? without(cards, cardId)[position - 1] : undefined;
    const move = { cardId, column, position, afterId: above?.id };
    return this.showEarly(
      { kind: "cardMoved", ...move },
      profile.api.moveCard({ channelId, ...move }),
    );
  }

  /** A move that fails is taken back, and its failure thrown. */
  private async showEarly(
    change: BoardChange,
    request: Promise<BoardUpdate>,
  ): Promise<void> {
    const move = { change, rev: Infinity };
    runInAction(() => (this.moves = [...this.moves, move]));
    try {
      const update = await request;
      move.rev = update.rev;
      this.take(update);
    } catch (error) {
      runInAction(() => (this.moves = this.moves.filter((m) => m !== move)));
      throw error;
    }
  }

  private hear(update: BoardUpdate): void {
    if (update.channelId !== this.channelId) return;
    this.take(update);
    // Answers may overtake events, but events keep their order: this is a gap.
    if (this.early.has(update.rev) && !this.loading) void this.load();
  }

  private take({ rev, change }: BoardUpdate): void {
    this.early.set(rev, change);
    this.catchUp();
  }

  private catchUp(): void {
    let { rev, confirmed } = this;
    if (rev === undefined || !confirmed) return;

    for (let next; (next = this.early.get(rev + 1)); rev++) {
      confirmed = applyChange(confirmed, next);
    }
    for (const old of this.early.keys()) if (old <= rev) this.early.delete(old);
    this.moves = this.moves.filter((move) => move.rev > rev);
    this.confirmed = confirmed;
    this.rev = rev;
  }
}
