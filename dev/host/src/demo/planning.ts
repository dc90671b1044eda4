import { randomUUID } from "node:crypto";
import { dayPart, MS_PER_DAY } from "@bandstand/protocol";
import { instantOf } from "@bandstand/protocol/schedule";
import type { Demo } from "./Demo";

const timeZone = "Europe/London";
const THURSDAY = 4;
const SATURDAY = 6;

const PACKING = `# Ridge Walkers handbook (demo)

## Always bring

- Boots that are already broken in
- Two litres of water
- A head torch, **even for a day walk**`;

const LIFTS = `## Lifts

Meet at the station car park. Passengers share the cost of fuel.

> If the forecast says thunder, we walk the valley instead.`;

/** A date in the coming week, or some days after it. */
function next(weekday: number, daysAfter = 0): string {
  const days = ((weekday - new Date().getUTCDay() + 6) % 7) + 1 + daysAfter;
  return dayPart(new Date(Date.now() + days * MS_PER_DAY).toISOString());
}

function hours(day: string, start: string, end: string) {
  return {
    startsAt: instantOf(`${day}T${start}`, timeZone),
    endsAt: instantOf(`${day}T${end}`, timeZone),
  };
}

async function planEvents({ cast, crew, generalId }: Demo): Promise<void> {
  const { ada, ben, cleo, dara, emi, farid } = cast;
  const serverId = crew.id;
  const { channels } = await ada.api.getServer({ serverId });
  const gameNight = await ben.api.createEvent({
    serverId,
    timeZone,
    title: "Game night",
    description: "Something short first, then whatever the table fancies.",
    voiceChannelId: channels.find(({ type }) => type === "voice")?.id,
    repeat: "weekly",
    ...hours(next(THURSDAY), "19:00", "21:30"),
  });
  const walk = await ada.api.createEvent({
    serverId,
    timeZone,
    title: "Reservoir loop",
    description: "Twelve easy kilometres, with cake at the halfway point.",
    location: "Station car park",
    reminderMinutes: 60,
    ...hours(next(SATURDAY, 7), "09:30", "14:00"),
  });
  for (const { id: eventId } of [gameNight, walk]) {
    for (const { api } of [ada, ben, cleo, emi])
      await api.answerEvent({ eventId, answer: "going" });
    await dara.api.answerEvent({ eventId, answer: "maybe" });
  }
  await farid.api.answerEvent({ eventId: walk.id, answer: "no" });
  await ben.say(generalId, "Thursdays are back!", { eventId: gameNight.id });

  await cleo.api.createEvent({
    timeZone,
    title: "Birthday supper",
    location: "My place",
    inviteeIds: [ada.id, ben.id],
    ...hours(next(SATURDAY, 3), "18:30", "22:00"),
  });
}

async function askAround({ cast, generalId, clock }: Demo): Promise<void> {
  const { ben, cleo, dara, emi, farid } = cast;
  clock.pass(15);
  const { id: messageId } = await emi.say(
    generalId,
    "What shall we play first?",
    {
      poll: { options: ["A quiz", "Charades", "Something with dice"] },
    },
  );
  const ballots = { 0: [ben, dara, emi], 1: [cleo], 2: [farid] };
  for (const [optionId, voters] of Object.entries(ballots)) {
    for (const voter of voters)
      await voter.request({
        type: "poll.vote",
        messageId,
        optionIds: [optionId],
      });
  }
}

export async function makePlans(demo: Demo): Promise<void> {
  await planEvents(demo);
  await askAround(demo);

  const { ada, ben } = demo.cast;
  const serverId = demo.crew.id;
  await ada.api.saveNote({ serverId, body: PACKING });
  await ben.api.saveNote({ serverId, body: `${PACKING}\n\n${LIFTS}` });

  for (const entry of [
    {
      title: "Collect resoled boots",
      ...hours(next(THURSDAY), "12:30", "13:00"),
    },
    {
      title: "Visiting family",
      allDay: true,
      startsAt: `${next(SATURDAY, 9)}T00:00:00Z`,
      endsAt: `${next(SATURDAY, 12)}T00:00:00Z`,
    },
  ]) {
    await ada.api.saveCalendarEntry({ entryId: randomUUID(), ...entry });
  }
  await ben.api.createCalendarFeed();
}
