import type { App } from "@bandstand/backend";
import { DEMO_LOGINS } from "../logins";
import { ScriptedUser } from "../ScriptedUser";
import { hutTrip, trailTalk } from "./boards";
import { otherServers, weekendTalk } from "./chat";
import { keepOrder, organise } from "./community";
import type { Cast, Demo } from "./Demo";
import type { DemoClock } from "./DemoClock";
import { privateTalk } from "./dms";
import { lastHike } from "./media";
import { makePlans } from "./planning";
import { found, ICONS } from "./servers";
import { trailMap } from "./work";

const MINUTES_PER_PART = 180;

/** In the order that they happen. The last is what a visitor reads first. */
const PARTS: ((demo: Demo) => Promise<void>)[] = [
  otherServers,
  organise,
  keepOrder,
  privateTalk,
  hutTrip,
  trailTalk,
  makePlans,
  trailMap,
  lastHike,
  weekendTalk,
];

/** Fills an empty backend with a lived-in community, through its real API. */
export async function stageDemo(
  host: string,
  app: App,
  clock: DemoClock,
): Promise<Cast> {
  clock.rewind(PARTS.length * MINUTES_PER_PART);
  const people = await Promise.all(
    Object.entries(DEMO_LOGINS).map(async ([name, login]) => {
      const person = await ScriptedUser.signUp(host, login);
      await person.connect();
      return [name, person] as const;
    }),
  );
  const cast = Object.fromEntries(people) as Cast;
  const { ada, ...others } = cast;
  const { server: crew, generalId } = await found(
    "Ridge Walkers (demo)",
    ICONS.mountains,
    [ada, ...Object.values(others)],
  );

  for (const [index, part] of PARTS.entries()) {
    clock.rewind((PARTS.length - index) * MINUTES_PER_PART);
    await part({ cast, crew, generalId, clock, app });
  }
  clock.rewind(0);
  return cast;
}
