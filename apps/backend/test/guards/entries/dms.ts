import { befriend, ScriptedDms } from "@bandstand/dev-host";
import type { Guards, Restricted, Scene } from "../guard";

/**
 * These calls carry signatures, so the valid input is whatever the owner's
 * device would send. It is held back there, instead of being sent.
 */
function heldBack(
  name: string,
  act: (setting) => Promise<unknown>,
): Restricted<never> {
  async function input({ owner, author }: Scene) {
    let hold: (input: never) => void;
    const intercept = (called, send) => (input) =>
      called === name && hold ? new Promise(() => hold(input)) : send(input);
    const ada = await ScriptedDms.start(owner, {
      api: { ...owner.api, [name]: intercept(name, owner.api[name]) },
      request: (command) =>
        intercept(command.type, () => owner.request(command))(command),
    });
    const ben = await ScriptedDms.start(author);
    await befriend(owner, author);
    const group = await ada.groups.startGroup([ben.id]);
    const message = await ada.say(group, "blue heron");
    return new Promise<never>((resolve, reject) => {
      hold = resolve;
      act({ ada, ben, group, message }).catch(reject);
    });
  }
  return { needs: "ownership", input };
}

export const guards: Guards = {
  listFriends: "user",
  requestFriend: "user",
  acceptFriend: "user",
  removeFriend: "user",
  setBlocked: "user",
  getProfile: "user",

  lookUpKeys: "user",
  publishKeys: "user",
  listDevices: "user",
  claimDevice: "user",
  endSession: "user",
  listLinks: "user",
  requestLink: "user",
  advanceLink: "user",
  endLink: "user",

  listDms: "user",
  getDm: heldBack("getDm", ({ ada, group }) => ada.rosters.refresh(group)),
  createDm: heldBack("createDm", ({ ada, ben }) => ada.groups.pairWith(ben.id)),
  changeGroup: heldBack("changeGroup", ({ ada, group }) =>
    ada.groups.rename(group, "Walkers"),
  ),
  reportDm: heldBack("reportDm", ({ ada, message }) =>
    ada.writer.report([message], ""),
  ),
  "dm.send": heldBack("dm.send", ({ ada, group }) => ada.say(group, "hello")),
  "dm.edit": heldBack("dm.edit", ({ ada, message }) =>
    ada.writer.edit(message, "grey heron"),
  ),
  "dm.respond": heldBack("dm.respond", ({ ada, message }) =>
    ada.writer.react(message, "👍", true),
  ),
};
