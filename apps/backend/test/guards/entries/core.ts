import { randomUUID } from "node:crypto";
import { theMessage, theServer, type Guards, type Scene } from "../guard";

const theConversation = ({ channelId }: Scene) => ({
  conversationId: channelId,
});
const aReaction = ({ messageId }: Scene) => ({ messageId, emoji: "👍" });

export const guards: Guards = {
  health: "anyone",
  register: "anyone",
  login: "anyone",
  refresh: "anyone",
  checkUsername: "anyone",
  getPicture: "anyone",
  previewInvite: "anyone",
  auth: "anyone",

  logout: "user",
  getAccount: "user",
  updateAccount: "user",
  uploadPicture: "user",
  createServer: "user",
  acceptInvite: "user",
  listMentions: "user",
  ping: "user",
  presence: "user",
  "presence.watch": "user",

  getServer: { needs: "membership", input: theServer },
  joinServer: { needs: "membership", input: theServer },
  leaveServer: { needs: "membership", input: theServer, caller: "author" },
  listMembers: { needs: "membership", input: theServer },
  lookUpPeople: {
    needs: "membership",
    input: ({ serverId, author }) => ({ serverId, userIds: [author.id] }),
  },
  createInvite: { needs: "membership", input: theServer },
  listInvites: { needs: "membership", input: theServer },
  revokeInvite: {
    needs: ["manageChannels"],
    input: async ({ author, serverId }) => {
      const { code } = await author.api.createInvite({ serverId });
      return { code };
    },
  },

  listMessages: { needs: ["view"], input: theConversation },
  listPins: { needs: ["view"], input: theConversation },
  listChanges: {
    needs: ["view"],
    input: (scene) => ({ ...theConversation(scene), sinceRev: 0 }),
  },
  getMessage: { needs: ["view"], input: theMessage },
  searchMessages: {
    needs: ["view"],
    input: ({ serverId, channelId }) => ({ serverId, channelId, q: "heron" }),
  },
  deleteMessage: { needs: ["kick", "pin"], input: theMessage },
  setPinned: {
    needs: ["pin"],
    input: ({ messageId }) => ({ messageId, pinned: true }),
  },
  openThread: { needs: ["send"], input: theMessage },
  getThread: {
    needs: ["view"],
    input: async ({ owner, messageId }) => ({
      threadId: (await owner.api.openThread({ messageId })).id,
    }),
  },
  "message.send": {
    needs: ["send"],
    input: (scene) => ({
      ...theConversation(scene),
      id: randomUUID(),
      body: "Hello",
    }),
  },
  "message.edit": {
    needs: "ownership",
    input: ({ messageId }) => ({ id: messageId, body: "Changed" }),
    caller: "author",
  },
  typing: { needs: ["send"], input: theConversation },
  listReactors: { needs: ["view"], input: aReaction },
  "reaction.add": { needs: ["view"], input: aReaction },
  "reaction.remove": { needs: ["view"], input: aReaction },

  setAttention: {
    needs: ["view"],
    input: ({ serverId, channelId }) => ({
      serverId,
      channelId,
      level: "nothing",
    }),
  },
  "read.set": {
    needs: ["view"],
    input: (scene) => ({ ...theConversation(scene), seq: 1 }),
  },
  "read.all": { needs: "membership", input: theServer },
  "read.recount": { needs: "membership", input: theServer },
};
