import { react, talk, type Demo } from "./Demo";
import { found, ICONS } from "./servers";

const PLAN = `**Saturday: Heron Ridge loop**
- Meet at the bandstand at 7:30
- 14 km, 620 m of climbing
- Back by four, ||there is cake at the top||`;

const ESTIMATE = `Naismith's rule says we can do it:
\`\`\`ts
const hours = (km: number, climb: number) => km / 5 + climb / 600;
hours(14, 620); // 3.8
\`\`\``;

export async function otherServers(demo: Demo): Promise<void> {
  const { ada, ben, cleo, dara, emi, farid } = demo.cast;
  const jam = await found("Night Jam (demo)", ICONS.keys, [
    ben,
    ada,
    emi,
    farid,
  ]);
  await ben.api.updateServer({
    serverId: jam.server.id,
    description: "Thursday sessions in the hall, for any instrument.",
    category: "music",
  });
  await talk(
    demo,
    jam.generalId,
    [ben, "The hall is ours on Thursday from eight. Bring your own cables."],
    [emi, "I finally have the bridge of that waltz under my fingers 🎹"],
    [farid, "Then I had better learn it too."],
  );

  const bakers = await found("Sourdough Club (demo)", ICONS.loaf, [cleo, dara]);
  await cleo.api.updateServer({
    serverId: bakers.server.id,
    description: "Starters, schedules and second opinions.",
    category: "food",
  });
  await talk(demo, bakers.generalId, [
    cleo,
    "Show us your crumb, flops included.",
  ]);
}

export async function weekendTalk(demo: Demo): Promise<void> {
  const { generalId, clock } = demo;
  const { ada, ben, cleo, dara, emi, farid } = demo.cast;

  const plan = await talk(
    demo,
    generalId,
    [cleo, "The forecast has turned. Clear skies all weekend ☀️"],
    [ada, "In that case, here's the plan."],
    [ada, PLAN],
  );
  await react(plan, "🥾", ben, cleo, emi, farid);
  await react(plan, "🎉", dara, ben);
  await ada.api.setPinned({ messageId: plan.id, pinned: true });

  const lifts = await ben.api.openThread({
    messageId: plan.id,
    title: "Lifts",
  });
  await talk(
    demo,
    lifts.id,
    [ben, "I can take three from the station."],
    [emi, "One seat for me, please."],
  );

  clock.pass(15);
  const doubt = await talk(demo, generalId, [
    dara,
    "Is that doable for a first hike? Be honest.",
  ]);
  await talk(demo, generalId, [farid, ESTIMATE]);
  const promise = await talk(demo, generalId, [
    cleo,
    "We walk at the pace of whoever is taking the most photos. You'll be fine.",
    doubt,
  ]);
  await react(promise, "❤️", dara, ada);
  await talk(demo, generalId, [ben, "@ada shall I bring the big flask again?"]);
}
