import { DAY_MS, HOUR_MS } from "../../helpers";
import { theServer, type Guards, type Scene } from "../guard";

const tomorrow = ({ serverId }: Scene) => ({
  serverId,
  title: "Game night",
  startsAt: new Date(Date.now() + DAY_MS).toISOString(),
  endsAt: new Date(Date.now() + DAY_MS + HOUR_MS).toISOString(),
});

const anEvent =
  (more = {}) =>
  async (scene: Scene) => {
    const { id } = await scene.author.api.createEvent(tomorrow(scene));
    return { eventId: id, ...more };
  };

export const guards: Guards = {
  listEvents: { needs: "membership", input: theServer },
  createEvent: { needs: ["send"], input: tomorrow },
  getEvent: { needs: "membership", input: anEvent() },
  exportEvent: { needs: "membership", input: anEvent() },
  editEvent: { needs: ["manageChannels"], input: anEvent({ title: "Quiz" }) },
  cancelEvent: { needs: ["manageChannels"], input: anEvent() },
  answerEvent: { needs: "membership", input: anEvent({ answer: "going" }) },
  listRsvps: { needs: "membership", input: anEvent({ answer: "going" }) },

  "poll.vote": {
    needs: "membership",
    input: async ({ author, channelId }) => {
      const poll = { options: ["Friday", "Saturday"] };
      const { id } = await author.say(channelId, "When?", { poll });
      return { messageId: id, optionIds: ["0"] };
    },
  },

  getNote: { needs: "membership", input: theServer },
  listNoteVersions: { needs: "membership", input: theServer },
  saveNote: {
    needs: ["send"],
    input: ({ serverId }) => ({ serverId, body: "Bring boots" }),
  },

  getCalendar: "user",
  saveCalendarEntry: "user",
  deleteCalendarEntry: "user",
  getCalendarFeed: "user",
  createCalendarFeed: "user",
  revokeCalendarFeed: "user",
  readCalendarFeed: "anyone",
};
