import {
  permissionBits,
  PERMISSIONS,
  type RouteInput,
} from "@bandstand/protocol";
import { ScriptedUser, uniqueLogin } from "../ScriptedUser";
import { react, talk, type Demo } from "./Demo";

const RULES = `**Welcome to Ridge Walkers.** We have three rules:
1. Nobody gets left behind.
2. Carry out what you carry in.
3. No adverts. If you see one, hold the message and choose Report.`;

async function addRole(
  { cast: { ada }, crew: { id: serverId } }: Demo,
  role: Omit<RouteInput<"createRole">, "serverId">,
  ...holders: ScriptedUser[]
): Promise<string> {
  const { id: roleId } = await ada.api.createRole({ serverId, ...role });
  for (const { id: userId } of holders) {
    await ada.api.setMemberRole({ serverId, userId, roleId, held: true });
  }
  return roleId;
}

/** Roles, categories, and channels that are open, read-only and private. */
export async function organise(demo: Demo): Promise<void> {
  const { ada, ben, cleo, dara, emi, farid } = demo.cast;
  const { id: serverId, roles } = demo.crew;
  const { api } = ada;
  const category = async (name: string) =>
    (await api.createCategory({ serverId, name })).id;
  const channel = async (
    name: string,
    more: Partial<RouteInput<"createChannel">>,
  ) => (await api.createChannel({ serverId, type: "text", name, ...more })).id;

  await api.updateServer({
    serverId,
    description: "Weekend hikes at an easy pace. Beginners are welcome.",
    category: "outdoors",
  });
  const wardens = await addRole(
    demo,
    {
      name: "Wardens",
      color: "#3cab6b",
      permissions: permissionBits("manageChannels", "kick", "pin"),
    },
    cleo,
  );
  await addRole(
    demo,
    { name: "Trail Leads", color: "#ee8434", permissions: PERMISSIONS.pin },
    ben,
    cleo,
  );
  await addRole(demo, { name: "Drivers", color: "#41b0e8" }, ben, farid);

  const rules = await channel("rules", { topic: "Read this first" });
  await api.moveChannel({ channelId: rules, categoryId: null, afterId: null });
  await api.setOverrides({
    channelId: rules,
    overrides: roles
      .filter(({ kind }) => kind === "everyone")
      .map(({ id: roleId }) => ({ roleId, allow: 0, deny: PERMISSIONS.send })),
  });
  await talk(demo, rules, [ada, RULES]);

  const categoryId = await category("Base camp");
  const gear = await channel("gear", {
    categoryId,
    topic: "Boots, packs and things to borrow",
  });
  await channel("Campfire", { categoryId, type: "voice" });
  const offer = await talk(
    demo,
    gear,
    [dara, "Do I need proper boots, or will trainers do?"],
    [
      emi,
      "Trainers are fine in the dry. I have spare poles if you'd like them.",
    ],
  );
  await react(offer, "🙏", dara);

  const staff = await channel("wardens", {
    categoryId: await category("Behind the scenes"),
    isPrivate: true,
    roleIds: [wardens],
  });
  await talk(demo, staff, [
    cleo,
    "The coin spam is back. I've blocked the phrase.",
  ]);
}

/** Leaves a ban, a blocked phrase and an open report for the moderators' screens. */
export async function keepOrder(demo: Demo): Promise<void> {
  const { ada, cleo, emi, farid } = demo.cast;
  const {
    generalId,
    crew: { id: serverId },
  } = demo;
  const spammer = await ScriptedUser.signUp(
    ada.host,
    uniqueLogin("Spammer (demo)"),
  );
  await spammer.api.joinServer({ serverId });
  await cleo.api.banMember({
    serverId,
    userId: spammer.id,
    reason: "Sent scam links to members",
  });
  await cleo.api.setBlockedWords({ serverId, words: ["free coins"] });

  const advert = await talk(demo, generalId, [
    farid,
    "My cousin's shop has tents at half price this week!",
  ]);
  await emi.api.reportMessage({
    messageId: advert.id,
    kind: "spam",
    note: "Does this count as an advert?",
  });
}
