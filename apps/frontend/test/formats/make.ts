import { readdir, readFile, stat, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { gzipSync } from "node:zlib";
import { befriend, ScriptedDms } from "@bandstand/dev-host";
import { expect, test } from "vitest";
import { version } from "../../../backend/package.json";
import { upload } from "../../../backend/test/files";
import {
  admin,
  makeFolder,
  startOnDisk,
} from "../../../backend/test/upkeep/disk-host";
import { show, TestDevice } from "../device";
import { showDm } from "../dms";
import { DEVICE_STORES, SAMPLES } from "./sample";

async function contentsOf(folder: string) {
  const contents = {};
  for (const name of await readdir(folder, { recursive: true })) {
    const path = join(folder, name);
    if ((await stat(path)).isFile())
      contents[name] = await readFile(path, "latin1");
  }
  return contents;
}

test(`the sample of ${version} is stored`, async () => {
  const [dataDir, saved] = [await makeFolder(), await makeFolder()];
  const host = await startOnDisk(dataDir);
  const [ada, ben] = await Promise.all(["Ada", "Ben"].map(host.person));
  const server = await ada.api.createServer({
    name: "Sample Crew",
    isPublic: true,
  });
  const general = { id: server.channels[0].id, serverId: server.id };
  await ben.api.joinServer(general);
  const file = await upload(ada, Buffer.from("the route"), "route.txt");
  const { id } = await ada.say(general.id, "héron 山", {
    attachmentIds: [file.id],
  });
  await ben.request({ type: "reaction.add", messageId: id, emoji: "👍" });

  await befriend(ada, ben);
  const hers = await ScriptedDms.start(ada);
  const recoveryKey = await hers.saveRecoveryKey();
  const device = new TestDevice();
  const profile = await device.signIn(ben);
  const pair = await profile.dms.start([ada.id]);
  const sealed = await hers.say(pair, "sealed words");
  await show(profile, general);
  await (await showDm(profile, pair)).shows("sealed words");

  device.network.set(false);
  profile.drafts.change({ id: pair }, { text: "half a thought" });
  await profile.outbox.add({ id: pair }, { body: "queued words" });
  for (const part of ["/drafts/", server.name, id, sealed.id])
    await expect.poll(() => [...device.storage.values].join()).toContain(part);
  device.quit();

  await admin(dataDir, "backup", saved);
  const sample = {
    backup: await contentsOf(saved),
    device: Object.fromEntries(
      DEVICE_STORES.map((name) => [name, [...device[name].values]]),
    ),
    url: host.url,
    login: ada.login,
    recoveryKey,
    general,
    pair,
  };
  await writeFile(
    `${SAMPLES}${version}.json.gz`,
    gzipSync(JSON.stringify(sample)),
  );
});
