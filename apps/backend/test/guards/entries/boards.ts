import { randomUUID } from "node:crypto";
import type { Guards, Scene } from "../guard";

const A_POST = { title: "Which boots?", body: "Mine leak." };

async function aChannel({ owner, serverId }: Scene, type: "forum" | "board") {
  const { id } = await owner.api.createChannel({ serverId, type, name: type });
  return { channelId: id };
}
const aForum = (scene: Scene) => aChannel(scene, "forum");
const aBoard = (scene: Scene) => aChannel(scene, "board");

async function aPost(scene: Scene) {
  const forum = await aForum(scene);
  const { id } = await scene.author.api.createPost({ ...forum, ...A_POST });
  return { threadId: id };
}

async function aColumn(scene: Scene) {
  const board = await aBoard(scene);
  const id = randomUUID();
  await scene.owner.api.addColumn({ ...board, id, name: "To do" });
  return { ...board, columnId: id, column: id };
}

async function aCard(scene: Scene) {
  const { channelId, column } = await aColumn(scene);
  const id = randomUUID();
  await scene.owner.api.addCard({ channelId, column, id, title: "Pack" });
  return { channelId, column, cardId: id };
}

const plus = (base, more) => async (scene: Scene) => ({
  ...(await base(scene)),
  ...more,
});

export const guards: Guards = {
  discoverServers: "user",
  listPlaces: "user",

  listPosts: { needs: ["view"], input: aForum },
  listPostTags: { needs: ["view"], input: aForum },
  createPost: { needs: ["send"], input: plus(aForum, A_POST) },
  updatePost: {
    needs: ["kick", "pin"],
    input: plus(aPost, { title: "Boots" }),
  },
  deletePost: { needs: ["kick", "pin"], input: aPost },

  getBoard: { needs: ["view"], input: aBoard },
  addColumn: {
    needs: ["send"],
    input: plus(aBoard, { id: randomUUID(), name: "Done" }),
  },
  renameColumn: { needs: ["send"], input: plus(aColumn, { name: "Next" }) },
  moveColumn: { needs: ["send"], input: plus(aColumn, { position: 0 }) },
  deleteColumn: { needs: ["send"], input: aColumn },
  addCard: {
    needs: ["send"],
    input: plus(aColumn, { id: randomUUID(), title: "Book the hut" }),
  },
  editCard: { needs: ["send"], input: plus(aCard, { title: "Unpack" }) },
  moveCard: { needs: ["send"], input: aCard },
  linkCard: { needs: ["send"], input: plus(aCard, { itemId: null }) },
  deleteCard: { needs: ["send"], input: aCard },
};
