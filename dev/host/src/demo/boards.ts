import { randomUUID } from "node:crypto";
import type { ScriptedUser } from "../ScriptedUser";
import { talk, type Demo } from "./Demo";

const MINUTES_BETWEEN_POSTS = 25;

export async function trailTalk(demo: Demo): Promise<void> {
  const { ada, ben, cleo, dara, emi, farid } = demo.cast;
  const { id: channelId } = await ada.api.createChannel({
    serverId: demo.crew.id,
    type: "forum",
    name: "trail-talk",
    topic: "Questions, routes and trip reports",
  });
  const post = async (
    author: ScriptedUser,
    title: string,
    body: string,
    ...tags: string[]
  ) => {
    demo.clock.pass(MINUTES_BETWEEN_POSTS);
    return (await author.api.createPost({ channelId, title, body, tags })).id;
  };

  await post(
    farid,
    "Spare two-person tent",
    "It has one mended pole and no leaks. Yours for a flask of something hot.",
    "gear",
  );
  const boots = await post(
    dara,
    "First pair of boots: leather or fabric?",
    "I have only walked in trainers so far. Mostly day trips, often wet ones. What would you buy?",
    "gear",
    "beginners",
  );
  await talk(
    demo,
    boots,
    [ben, "Whichever fits. Try them on late in the day, in thick socks."],
    [cleo, "Leather, if you don't mind waxing them. Mine are nine years old."],
    [dara, "Leather it is. Thank you both!"],
  );
  const report = await post(
    emi,
    "Sunrise from Old Tor",
    "We left the car park at 4:40 and had the top to ourselves, with cloud filling the whole valley. **Take a head torch** for the quarry path.",
    "trip report",
    "routes",
  );
  await talk(demo, report, [ada, "That goes on the list for June."]);
  await post(
    cleo,
    "The footbridge at Mill Beck is closed",
    "It is shut until spring. The stepping stones 300 m upstream are fine unless it has rained.",
    "routes",
  );
}

type Card = [title: string, assignee?: ScriptedUser, description?: string];

export async function hutTrip({ cast, crew }: Demo): Promise<void> {
  const { ada, ben, cleo, dara, emi, farid } = cast;
  const { id: channelId } = await ada.api.createChannel({
    serverId: crew.id,
    type: "board",
    name: "hut-trip",
    topic: "Everything to settle before we go",
  });
  const columns: Record<string, Card[]> = {
    "To do": [
      ["Plan Saturday's dinner", cleo, "One pot, six people, no peanuts."],
      ["Restock the first-aid kit", dara],
      [
        "Find a wet-weather route",
        undefined,
        "Below 500 m, with a way down halfway.",
      ],
      ["Print the maps"],
    ],
    Doing: [
      ["Share out the cars", ben, "Two drivers so far. We need one more seat."],
      ["Borrow a second stove", farid],
    ],
    Done: [
      [
        "Book the hut",
        ada,
        "Six bunks for two nights. The key is at the farm.",
      ],
      ["Choose the weekend", emi],
    ],
  };
  for (const [name, cards] of Object.entries(columns)) {
    const column = randomUUID();
    await ada.api.addColumn({ channelId, id: column, name });
    for (const [title, assignee, description] of cards) {
      await ada.api.addCard({
        channelId,
        column,
        id: randomUUID(),
        title,
        description,
        assigneeId: assignee?.id,
      });
    }
  }
}
