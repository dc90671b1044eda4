import { ManualClock, startCommunity } from "../helpers";

export const MINUTE_MS = 60_000;

/** At 19:00 in London, on the evening before the clocks go forward there. */
export const GAME_NIGHT = {
  title: "Game night",
  startsAt: "2027-03-27T19:00:00.000Z",
  endsAt: "2027-03-27T22:00:00.000Z",
  timeZone: "Europe/London",
};

/** A community whose clock stands an hour before game night. */
export async function startPlanning() {
  const clock = new ManualClock(Date.parse("2027-03-27T18:00:00Z"));
  const community = await startCommunity({ clock });
  const plan = (more = {}) =>
    community.ada.api.createEvent({
      ...GAME_NIGHT,
      serverId: community.serverId,
      ...more,
    });
  return { ...community, clock, plan };
}
