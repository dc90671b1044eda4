import { PERMISSIONS } from "@bandstand/protocol";
import { theMessage, theServer, type Guards, type Scene } from "../guard";

const theAuthor = ({ serverId, author }: Scene) => ({
  serverId,
  userId: author.id,
});

async function aCategory({ owner, serverId }: Scene) {
  const { id } = await owner.api.createCategory({ serverId, name: "Trips" });
  return { categoryId: id };
}

export const guards: Guards = {
  createChannel: {
    needs: ["manageChannels"],
    input: ({ serverId }) => ({ serverId, type: "text", name: "gear" }),
  },
  updateChannel: {
    needs: ["manageChannels"],
    input: ({ channelId }) => ({ channelId, slowModeSec: 5 }),
  },
  moveChannel: {
    needs: ["manageChannels"],
    input: async (scene) => ({
      ...(await aCategory(scene)),
      channelId: scene.channelId,
      afterId: null,
    }),
  },
  deleteChannel: {
    needs: ["manageChannels"],
    input: ({ channelId }) => ({ channelId }),
  },
  setOverrides: {
    needs: ["manageRoles"],
    input: ({ channelId, roleId }) => ({
      channelId,
      overrides: [{ roleId, allow: 0, deny: PERMISSIONS.send }],
    }),
  },
  createCategory: {
    needs: ["manageChannels"],
    input: ({ serverId }) => ({ serverId, name: "Trips" }),
  },
  renameCategory: {
    needs: ["manageChannels"],
    input: async (scene) => ({ ...(await aCategory(scene)), name: "Walks" }),
  },
  moveCategory: {
    needs: ["manageChannels"],
    input: async (scene) => ({ ...(await aCategory(scene)), afterId: null }),
  },
  deleteCategory: { needs: ["manageChannels"], input: aCategory },

  createRole: {
    needs: ["manageRoles"],
    input: ({ serverId }) => ({ serverId, name: "Guides" }),
  },
  updateRole: {
    needs: ["manageRoles"],
    input: ({ roleId }) => ({ roleId, name: "Guides" }),
  },
  moveRole: {
    needs: ["manageRoles"],
    input: async ({ owner, serverId, roleId }) => ({
      roleId,
      afterId: (await owner.api.createRole({ serverId, name: "Guides" })).id,
    }),
  },
  deleteRole: { needs: ["manageRoles"], input: ({ roleId }) => ({ roleId }) },
  countRoleMembers: { needs: ["manageRoles"], input: theServer },
  setMemberRole: {
    needs: ["manageRoles"],
    input: (scene) => ({
      ...theAuthor(scene),
      roleId: scene.roleId,
      held: true,
    }),
  },
  setNickname: {
    needs: ["manageRoles", "kick"],
    input: (scene) => ({ ...theAuthor(scene), nickname: "Benji" }),
  },

  updateServer: {
    needs: ["manageChannels"],
    input: ({ serverId }) => ({ serverId, isPublic: true }),
  },
  transferServer: { needs: "ownership", input: theAuthor },
  deleteServer: { needs: "ownership", input: theServer },

  kickMember: { needs: ["kick"], input: theAuthor },
  banMember: { needs: ["kick"], input: theAuthor },
  unbanMember: {
    needs: ["kick"],
    input: async (scene) => {
      await scene.owner.api.banMember(theAuthor(scene));
      return theAuthor(scene);
    },
  },
  timeOutMember: {
    needs: ["kick"],
    input: (scene) => ({ ...theAuthor(scene), seconds: 60 }),
  },
  listBans: { needs: ["kick"], input: theServer },
  setJoinsPaused: {
    needs: ["kick"],
    input: ({ serverId }) => ({ serverId, paused: true }),
  },
  listBlockedWords: { needs: ["kick"], input: theServer },
  setBlockedWords: {
    needs: ["kick"],
    input: ({ serverId }) => ({ serverId, words: ["spoiler"] }),
  },
  reportMessage: {
    needs: ["view"],
    input: ({ messageId }) => ({ messageId, kind: "spam" }),
  },
  dismissReports: { needs: ["kick"], input: theMessage },
  listReports: { needs: ["kick"], input: theServer },
  listAuditLog: {
    needs: ["kick", "manageChannels", "manageRoles"],
    input: theServer,
  },
};
