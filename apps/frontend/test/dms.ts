import { befriend, ScriptedDms } from "@bandstand/dev-host";
import { when } from "mobx";
import { expect } from "vitest";
import { startHost } from "../../backend/test/helpers";
import type { Profile } from "../src/stores/Profile";
import type { Services } from "../src/stores/services";
import { show, TestDevice } from "./device";

export function linked({ keys }: Profile) {
  return when(() => keys.status === "linked");
}

/** Puts a direct conversation on screen. */
export async function showDm(profile: Profile, id: string) {
  const view = await show(profile, { id });
  const rows = () =>
    view.history.messages.map(({ shown }) =>
      shown.unreadable ? `(${shown.unreadable})` : shown.body,
    );
  return Object.assign(view, {
    shows: (...expected: string[]) => expect.poll(rows).toEqual(expected),
    notices: () => profile.dms.noticesIn(view),
  });
}

/** Ben has his conversation with Ada open in the app; Ada is played by a script. */
export async function startDm(services: Partial<Services> = {}) {
  const host = await startHost();
  const ada = await ScriptedDms.start(await host.person("Ada"));
  const ben = await host.person("Ben");
  await befriend(ada.user, ben);

  const device = new TestDevice(services);
  const profile = await device.signIn(ben);
  const pair = await profile.dms.start([ada.id]);
  return {
    host,
    ada,
    ben,
    device,
    profile,
    pair,
    view: await showDm(profile, pair),
  };
}
