import type {
  BoardChange,
  BoardColumn,
  BoardUpdate,
  Permission,
  RouteAnswer,
} from "@bandstand/protocol";
import {
  accessChannel,
  loadStructure,
  toChannel,
  type ChannelAccess,
} from "../access";
import { groupBy } from "../collections";
import type { Scope, Tx } from "../db/Tx";
import { refuse } from "../failures";
import { loadPeople } from "../members/people";
import { loadWorkLinks } from "../work/link-queries";

export const CARD_FACE = ["id", "title", "description", "assigneeId"] as const;

/** A board that the actions may work on. They check no permission themselves. */
export type OpenBoard = Pick<ChannelAccess, "server" | "channel" | "audience">;

export async function accessBoard(
  scope: Scope,
  userId: string,
  channelId: string,
  needs?: Permission,
): Promise<OpenBoard> {
  const access = await accessChannel(scope, userId, channelId, needs);
  return access.channel.type === "board" ? access : refuse("not_found");
}

/** Checks nobody's access: for changes that the backend makes by itself. */
export async function loadBoard(
  scope: Scope,
  serverId: string,
  channelId: string,
): Promise<OpenBoard> {
  const server = await loadStructure(scope, serverId);
  const channel = server.channels.get(channelId);
  if (channel?.type !== "board") refuse("not_found");
  return { server, channel, audience: toChannel(server, channel) };
}

/**
 * Runs one action, numbers its change and announces it. The rev moves first,
 * so that its row lock puts concurrent changes in a single order.
 */
export async function changeBoard<Input>(
  tx: Tx,
  board: OpenBoard,
  action: (tx: Tx, board: OpenBoard, input: Input) => Promise<BoardChange>,
  input: Input,
): Promise<BoardUpdate> {
  const channelId = board.channel.id;
  const { rev } = await tx.db
    .insertInto("boards")
    .values({ channelId, rev: 1 })
    .onConflict((conflict) =>
      conflict
        .column("channelId")
        .doUpdateSet((eb) => ({ rev: eb("boards.rev", "+", 1) })),
    )
    .returning("rev")
    .executeTakeFirstOrThrow();
  const update = { channelId, rev, change: await action(tx, board, input) };
  tx.announce(board.audience, { type: "board.update", ...update });
  return update;
}

export function loadColumns(
  { db }: Scope,
  { channel }: OpenBoard,
): Promise<BoardColumn[]> {
  return db
    .selectFrom("boardColumns")
    .select(["id", "name"])
    .where("channelId", "=", channel.id)
    .orderBy("position")
    .execute();
}

async function revOf({ db }: Scope, { channel }: OpenBoard): Promise<number> {
  const row = await db
    .selectFrom("boards")
    .select("rev")
    .where("channelId", "=", channel.id)
    .executeTakeFirst();
  return row?.rev ?? 0;
}

/** Exactly the board at one rev, since clients apply the later changes to it. */
export async function describeBoard(
  scope: Scope,
  board: OpenBoard,
  triesLeft = 10,
): Promise<RouteAnswer<"getBoard">> {
  if (triesLeft === 0) refuse("busy");
  const rev = await revOf(scope, board);
  const columns = await loadColumns(scope, board);
  const rows = await scope.db
    .selectFrom("boardCards")
    .select([...CARD_FACE, "channelId", "columnId as column"])
    .where("channelId", "=", board.channel.id)
    .orderBy("sortKey")
    .execute();
  const links = await loadWorkLinks(scope, "channelId", board.channel.id);
  if (rev !== (await revOf(scope, board)))
    return describeBoard(scope, board, triesLeft - 1);

  const byColumn = groupBy(rows, (row) => row.column);
  const cards = columns.flatMap(({ id }) =>
    (byColumn.get(id) ?? []).map((row, position) =>
      Object.assign(row, { position, work: links.get(row.id) }),
    ),
  );
  const assigneeIds = rows.flatMap((row) => row.assigneeId ?? []);
  const people = await loadPeople(scope, assigneeIds, board.server.id);
  return { rev, columns, cards, ...people };
}
