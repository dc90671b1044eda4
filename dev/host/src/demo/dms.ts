import type { Message } from "@bandstand/protocol";
import { befriend, ScriptedDms } from "../ScriptedDms";
import type { ScriptedUser } from "../ScriptedUser";
import type { Demo } from "./Demo";
import { DEMO_RECOVERY_KEY } from "./recovery-key";

async function settleIn(user: ScriptedUser, bio: string): Promise<ScriptedDms> {
  await user.api.updateAccount({ bio });
  const device = await ScriptedDms.start(user);
  await device.saveRecoveryKey(DEMO_RECOVERY_KEY);
  return device;
}

export async function privateTalk({ cast, clock }: Demo): Promise<void> {
  const [ada, ben, cleo, dara, emi, farid] = await Promise.all([
    settleIn(cast.ada, "I plan the walks and carry the map. Never the cake."),
    settleIn(cast.ben, "Double bass on Thursdays, blisters on Saturdays."),
    settleIn(cast.cleo, "My starter is older than my bicycle."),
    settleIn(cast.dara, "Stops for every bird."),
    settleIn(cast.emi, "Piano, mostly in three-four."),
    settleIn(cast.farid, "New in town. Will drum on anything."),
  ]);
  for (const { user } of [ben, cleo, dara, emi]) await befriend(ada.user, user);
  for (const { user } of [cleo, emi, farid]) await befriend(ben.user, user);
  await farid.user.api.requestFriend({ username: ada.user.login.username });

  const say = (who: ScriptedDms, where: string, body: string, to?: Message) => {
    clock.pass(3);
    return who.say(where, body, { replyToId: to?.id });
  };
  const readUpTo = ({ conversationId, seq }: Message, ...all: ScriptedDms[]) =>
    Promise.all(
      all.map(({ user }) =>
        user.request({ type: "read.set", conversationId, seq }),
      ),
    );

  const jam = await farid.groups.pairWith(ben.id);
  await say(farid, jam, "Is there a kit at the hall, or do I bring mine?");
  await say(ben, jam, "There's one, if you don't mind a snare from 1974.");

  const bread = await cleo.groups.pairWith(ada.id);
  await say(ada, bread, "Could I have some of your starter? Mine gave up.");
  const jar = await say(cleo, bread, "A jar is on your step. Feed it tonight.");
  await ada.writer.react(jar, "❤️", true);
  await readUpTo(jar, ada, cleo);

  const party = await ada.groups.startGroup(
    [ben.id, cleo.id],
    "Emi's birthday (demo)",
  );
  await say(ada, party, "Emi turns thirty on Saturday and thinks we forgot.");
  const cake = await say(cleo, party, "Lemon cake. I can hide it in my pack.");
  for (const fan of [ada, ben]) await fan.writer.react(cake, "🍋", true);
  await ada.groups.add(party, [dara.id]);
  const ask = await say(
    ada,
    party,
    "@dara can you slow Emi down near the top?",
  );
  await readUpTo(
    await say(dara, party, "I'll hear a very rare warbler.", ask),
    ada,
    dara,
  );

  const lift = await ben.groups.pairWith(ada.id);
  const seat = await say(ben, lift, "Is there a seat in your car on Saturday?");
  await readUpTo(
    await say(ada, lift, "There is, if you leave the bass at home.", seat),
    ada,
    ben,
  );
  await say(ben, lift, "It's a hard bargain, but all right.");
  await say(ben, lift, "I'll be outside at ten past seven ☕");
}
