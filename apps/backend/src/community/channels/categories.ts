import {
  allows,
  COMMUNITY_LIMITS,
  type Category,
  type CheckedInput,
} from "@bandstand/protocol";
import { v7 as newId } from "uuid";
import { enterChannel } from "../../access";
import type { Tx } from "../../db/Tx";
import { refuse } from "../../failures";
import { restructure } from "../../servers/restructure";
import { record } from "../audit/record";
import { governServer, pick, serverIdOf } from "../authority";
import { placeAfter, positionAfter, renumber } from "../order";
import { channelsIn } from "./channels";

async function governCategory(tx: Tx, userId: string, categoryId: string) {
  const serverId = await serverIdOf(tx, "categories", categoryId);
  const actor = await governServer(tx, userId, serverId, "manageChannels");
  return { actor, category: pick(actor.server.categories, categoryId) };
}

export async function createCategory(
  tx: Tx,
  userId: string,
  { serverId, name }: CheckedInput<"createCategory">,
): Promise<Category> {
  const actor = await governServer(tx, userId, serverId, "manageChannels");
  const { categories } = actor.server;
  if (categories.length >= COMMUNITY_LIMITS.categoriesPerServer) {
    refuse("category_limit");
  }
  const position = positionAfter(categories);
  const category = { id: newId(), serverId, name, position };
  await tx.db.insertInto("categories").values(category).execute();
  await record(tx, actor, "categoryCreated", { name });
  await restructure(tx, serverId);
  return category;
}

export async function renameCategory(
  tx: Tx,
  userId: string,
  { categoryId, name }: CheckedInput<"renameCategory">,
): Promise<void> {
  const { actor, category } = await governCategory(tx, userId, categoryId);
  const formerName = category.name;
  if (name === formerName) return;
  await tx.db
    .updateTable("categories")
    .set({ name })
    .where("id", "=", categoryId)
    .execute();
  await record(tx, actor, "categoryRenamed", { name, formerName });
  await restructure(tx, category.serverId);
}

export async function moveCategory(
  tx: Tx,
  userId: string,
  { categoryId, afterId }: CheckedInput<"moveCategory">,
): Promise<void> {
  const { actor, category } = await governCategory(tx, userId, categoryId);
  const order = placeAfter(actor.server.categories, category, afterId);
  await renumber(tx, "categories", order);
  await record(tx, actor, "categoryMoved", { name: category.name });
  await restructure(tx, category.serverId);
}

export async function deleteCategory(
  tx: Tx,
  userId: string,
  { categoryId }: CheckedInput<"deleteCategory">,
): Promise<void> {
  const { actor, category } = await governCategory(tx, userId, categoryId);
  const { server } = actor;
  const freed = channelsIn(server, categoryId);
  for (const { id } of freed) {
    const permissions = enterChannel(actor, id)?.permissions ?? 0;
    if (!allows(permissions, "manageChannels")) refuse("category_in_use");
  }
  await tx.db.deleteFrom("categories").where("id", "=", categoryId).execute();
  await renumber(tx, "channels", [...channelsIn(server, null), ...freed]);
  await record(tx, actor, "categoryDeleted", { name: category.name });
  await restructure(tx, server.id);
}
