import { randomUUID } from "node:crypto";
import type { App } from "@bandstand/backend";
import type { ToolItem } from "../work-tool/model";
import { followWork } from "../work-tool/follow";
import { WorkTool } from "../work-tool/WorkTool";
import { react, talk, type Demo } from "./Demo";

const REPOSITORY = "demo/trail-map";
const HOUR_MS = 60 * 60_000;
const MINUTES_BETWEEN_EVENTS = 12;

/** From before the channel followed the repository, oldest first. */
const HISTORY: Partial<ToolItem>[] = [
  {
    kind: "pr",
    state: "merged",
    title: "Draw contour lines every 10 m",
    author: "ada",
  },
  {
    state: "closed",
    title: "Add a leaderboard",
    author: "farid",
    description: "We talked it over: walks are not races.",
  },
  {
    state: "done",
    title: "Distances are in miles on the summary page",
    author: "emi",
    labels: ["bug"],
  },
  {
    title: "Show sunset time on the route card",
    author: "dara",
    labels: ["good first issue"],
  },
  {
    title: "Export a route as GPX",
    author: "cleo",
    assignees: ["ben"],
    labels: ["feature"],
  },
];

const NEWS: Partial<ToolItem>[] = [
  {
    title: "Routes still cross the closed footbridge at Mill Beck",
    description:
      "Plan any walk from the quarry to Old Tor.\n\nExpected: the stepping stones, 300 m upstream.\nActual: the footbridge, which is shut until spring.",
    author: "cleo",
    assignees: ["ben"],
    labels: ["bug", "routing"],
  },
  {
    kind: "pr",
    title: "Route around closed paths",
    description: "Reads closures from the parish list once a day. Fixes #6.",
    author: "ben",
    assignees: ["ada"],
    labels: ["routing"],
  },
  {
    kind: "pr",
    state: "draft",
    title: "Keep map tiles for walks with no signal",
    author: "emi",
    labels: ["offline"],
  },
];

export async function trailMap(demo: Demo): Promise<void> {
  const { cast, crew, clock } = demo;
  const { ada, ben, cleo } = cast;
  const addChannel = async (
    type: "text" | "board",
    name: string,
    topic: string,
  ) =>
    (await ada.api.createChannel({ serverId: crew.id, type, name, topic })).id;
  const channelId = await addChannel(
    "text",
    "trail-map",
    "Work on the club's map app",
  );
  const boardId = await addChannel(
    "board",
    "map-roadmap",
    "Cards move when their work is merged",
  );

  const tool = await WorkTool.start(clock.now);
  const project = tool.addProject(REPOSITORY);
  for (const [index, item] of HISTORY.entries()) {
    tool.put(project, {
      ...item,
      updatedAt: clock.now() - (HISTORY.length - index) * 20 * HOUR_MS,
    });
  }
  const { hook } = await followWork(ada, tool, REPOSITORY, channelId);
  const happen = async (change: Partial<ToolItem>) => {
    clock.pass(MINUTES_BETWEEN_EVENTS);
    await tool.deliver("github", hook, project, tool.put(project, change));
  };
  for (const item of NEWS) await happen(item);

  const columns = {
    Planned: randomUUID(),
    "In review": randomUUID(),
    Shipped: randomUUID(),
  };
  for (const [name, id] of Object.entries(columns))
    await ada.api.addColumn({ channelId: boardId, id, name });
  const { items } = await ada.api.listWorkItems({ channelId });
  for (const [reference, title, column] of [
    ["#5", "GPX export", columns.Planned],
    ["#4", "Sunset times", columns.Planned],
    ["#7", "Path closures", columns["In review"]],
    ["#8", "Offline maps", columns["In review"]],
  ] as const) {
    const cardId = randomUUID();
    const itemId =
      items.find((item) => item.reference === reference)?.id ?? null;
    await ada.api.addCard({ channelId: boardId, id: cardId, column, title });
    await ada.api.linkCard({
      channelId: boardId,
      cardId,
      itemId,
      doneColumn: columns.Shipped,
    });
  }

  const { message } = await ada.hears(
    "message.new",
    (event) => event.message.work?.reference === "#7",
  );
  const thread = await cleo.api.openThread({
    messageId: message.id,
    title: "Closed paths",
  });
  await talk(
    demo,
    thread.id,
    [cleo, "Tried it from the quarry, and it takes the stepping stones now."],
    [ada, "Lovely. Merging."],
  );
  await happen({ number: 7, state: "merged" });
  await happen({ number: 6, state: "done" });
  await react(message, "🎉", ben, cleo);
  await tool.stop();
}

/** Gives the demo's connection a stand-in to poll, at every start. Its port is never the same, so the account is told. */
export async function serveDemoRepository(app: App): Promise<void> {
  const tool = await WorkTool.start();
  tool.addProject(REPOSITORY, "The club's map app");
  const site = tool.addProject("demo/club-site", "Not followed yet: try it");
  tool.put(site, {
    title: "The walks calendar still shows last year",
    author: "dara",
    labels: ["bug"],
  });
  tool.put(site, {
    kind: "pr",
    title: "Add the hut trip photos",
    author: "emi",
  });
  await app.write(({ db }) =>
    db
      .updateTable("linkedAccounts")
      .set({ address: tool.url })
      .where(
        "id",
        "in",
        db
          .selectFrom("integrations")
          .select("accountId")
          .where("project", "=", REPOSITORY),
      )
      .where("address", "like", "http://127.0.0.1:%")
      .execute(),
  );
}
