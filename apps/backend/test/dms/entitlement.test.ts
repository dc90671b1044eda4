import { befriend, ScriptedDms } from "@bandstand/dev-host";
import fc from "fast-check";
import { expect, test } from "vitest";
import { startHost } from "../helpers";

const ACTIONS = [
  "send",
  "send",
  "send",
  "link",
  "recover",
  "revoke",
  "lose",
  "join",
  "leave",
] as const;
const MOST_DEVICES = 4;

const steps = fc.array(
  fc.record({
    action: fc.constantFrom(...ACTIONS),
    who: fc.nat(3),
    choice: fc.nat(11),
  }),
  { minLength: 25, maxLength: 40 },
);

test("whatever happens, a message opens for those entitled to it, and for no other key", async () => {
  const host = await startHost();
  const outcomes = { opened: 0, shut: 0 };

  async function play(script) {
    const people = await Promise.all(
      ["Ada", "Ben", "Cleo", "Dara"].map(async (name) => {
        const first = await ScriptedDms.start(await host.person(name));
        return {
          first,
          id: first.id,
          key: await first.saveRecoveryKey(),
          devices: [first],
        };
      }),
    );
    for (const [index, one] of people.entries()) {
      for (const other of people.slice(index + 1))
        await befriend(one.first.user, other.first.user);
    }
    const group = await people[0].first.groups.startGroup([people[1].id]);
    let members = people.slice(0, 2);
    const sent = [];
    /** How many messages had been sent when each device was removed. */
    const removed = new Map<ScriptedDms, number>();

    for (const { action, who, choice } of script) {
      const person = people[who];
      const pick = (list) => list[choice % list.length];
      const { devices } = person;
      if (action === "send") {
        const body = `message ${sent.length}`;
        const message = await pick(members[who % members.length].devices).say(
          group,
          body,
        );
        sent.push({ body, message, readerIds: members.map(({ id }) => id) });
      } else if (action === "join" && !members.includes(person)) {
        await pick(pick(members).devices).groups.add(group, [person.id]);
        members = [...members, person];
      } else if (
        action === "leave" &&
        members.includes(person) &&
        members.length > 1
      ) {
        await pick(devices).groups.leave(group);
        members = members.filter((member) => member !== person);
      } else if (
        ["link", "recover"].includes(action) &&
        devices.length < MOST_DEVICES
      ) {
        const added = await ScriptedDms.start(
          await host.anotherDevice(person.first.user),
        );
        await (action === "link"
          ? pick(devices).link(added)
          : added.own.recover(person.key));
        devices.push(added);
      } else if (["revoke", "lose"].includes(action) && devices.length > 1) {
        const [gone] = devices.splice(choice % devices.length, 1);
        await devices[0].own.removeDevice(gone.own.linkedDevice.keys.id, {
          lost: action === "lose",
        });
        removed.set(gone, sent.length);
      }
    }

    // Every device, removed ones too, is handed all that the backend holds.
    for (const { devices } of people) await devices[0].catchUp();
    const { dm } = await members[0].devices[0].user.api.getDm({
      conversationId: group,
    });
    for (const device of [
      ...people.flatMap(({ devices }) => devices),
      ...removed.keys(),
    ]) {
      for (const { id, devices } of people) {
        await device.directory.extend(id, [
          ...devices[0].directory.listsOf(id),
        ]);
      }
      await device.rosters.check(dm);
      for (const [index, { body, message, readerIds }] of sent.entries()) {
        const isEntitled =
          readerIds.includes(device.id) &&
          index < (removed.get(device) ?? Infinity);
        const { content, unreadable } = await device.open(message);
        expect(content?.body ?? unreadable).toBe(isEntitled ? body : "no_key");
        outcomes[isEntitled ? "opened" : "shut"]++;
      }
    }
  }

  await fc.assert(fc.asyncProperty(steps, play), {
    seed: 5,
    numRuns: 6,
    endOnFailure: true,
  });
  expect(Math.min(outcomes.opened, outcomes.shut)).toBeGreaterThan(50);
}, 180_000);
