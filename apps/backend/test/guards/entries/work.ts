import { followWork } from "@bandstand/dev-host";
import { startTool } from "../../work/helpers";
import type { Guards, Scene } from "../guard";

async function followed({ owner, channelId }: Scene) {
  const tool = await startTool();
  tool.put(tool.addProject("crew/map"), {});
  tool.addProject("crew/site");
  const { accountId, integrationId } = await followWork(
    owner,
    tool,
    "crew/map",
    channelId,
  );
  const [{ id: itemId }] = (await owner.api.listWorkItems({})).items;
  return { accountId, integrationId, itemId };
}

export const guards: Guards = {
  connectWorkTool: "user",
  listIntegrations: "user",
  listWorkItems: "user",

  listWorkProjects: { needs: "ownership", input: followed },
  getWorkWebhook: { needs: "ownership", input: followed },
  addIntegrations: {
    needs: "ownership",
    input: async (scene) => ({
      ...(await followed(scene)),
      projects: ["crew/site"],
      targetChannelId: scene.channelId,
      kinds: ["pr"],
    }),
  },
  updateIntegration: {
    needs: "ownership",
    input: async (scene) => ({ ...(await followed(scene)), kinds: ["pr"] }),
  },
  syncIntegration: { needs: "ownership", input: followed },
  removeIntegration: { needs: ["manageChannels"], input: followed },
  getWorkItem: { needs: ["view"], input: followed },
};
