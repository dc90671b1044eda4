import { join, TALKING } from "../../calls/helpers";
import { theServer, type Guards, type Scene } from "../guard";

async function theRoom({ owner, serverId }: Scene) {
  const room = { serverId, type: "voice", name: "Campfire" } as const;
  return { roomId: (await owner.api.createChannel(room)).id };
}

/** The author is in the room, and answers its roll calls. */
async function theCall(scene: Scene) {
  const { author } = scene;
  const { roomId } = await theRoom(scene);
  const { seatId } = await join(author, roomId);
  author.hub.on("call.roll", () =>
    author.connection.send({ type: "call.media", roomId, media: TALKING }),
  );
  return { roomId, to: seatId, userId: author.id, media: TALKING };
}

const theChannel = ({ channelId }: Scene) => ({ roomId: channelId });

export const guards: Guards = {
  getIceServers: "user",
  listDirectCalls: "user",
  listServerCalls: { needs: "membership", input: theServer },
  listPastCalls: { needs: "membership", input: theChannel },
  markCallsSeen: { needs: "membership", input: theChannel },
  setSilenced: {
    needs: ["kick"],
    input: ({ serverId, author }) => ({
      serverId,
      userId: author.id,
      silenced: true,
    }),
  },
  disconnectParticipant: {
    needs: ["kick"],
    input: async (scene) => {
      const { roomId, userId } = await theCall(scene);
      return { roomId, userId };
    },
  },

  "call.join": {
    needs: "membership",
    input: async (scene) => ({ ...(await theRoom(scene)), media: TALKING }),
  },
  "call.media": { needs: "ownership", caller: "author", input: theCall },
  "call.signal": {
    needs: "ownership",
    caller: "author",
    input: async (scene) => ({
      ...(await theCall(scene)),
      signal: { kind: "redial", attempt: 1 },
    }),
  },
  // Each acts only on the caller's own seat or ring. The last three need a running Janus.
  "call.leave": "user",
  "call.decline": "user",
  "call.publish": "user",
  "call.subscribe": "user",
  "call.receive": "user",
};
