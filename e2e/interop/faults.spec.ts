import { randomBytes } from "node:crypto";
import { rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { befriend, freePort, ScriptedDms } from "@bandstand/dev-host";
import { bytesOf, upload } from "../../apps/backend/test/files";
import { expect, gather } from "../support/fixtures";
import { Host, REPOSITORY } from "../support/host";
import {
  admin,
  makeFolder,
  signInAt,
  signUpAt,
  Talker,
  test,
} from "./operating";
import { Program } from "./Program";

const KILLS = 100;
const tag = "@faults";

async function startTalk(afterwards) {
  const host = await Host.launch({ LOG_LEVEL: "warn" });
  afterwards(() => host.destroy());
  const ada = await signUpAt(host, "Ada");
  return { host, ada, talker: new Talker((await gather(ada)).general.id) };
}

test(
  "killed a hundred times under load, it loses and doubles no confirmed message",
  { tag },
  async ({ afterwards }) => {
    test.setTimeout(900_000);
    const { host, ada, talker } = await startTalk(afterwards);
    for (let kill = 0; kill < KILLS; kill++) {
      const talking = talker.talk(ada);
      await talker.confirms(10 + (kill % 23));
      await host.stop("SIGKILL");
      await talking;
      await host.start();
      await ada.connect();
    }
    await talker.expectEachStoredOnce(ada);
    expect(await admin(host.env, "check")).toContain("Nothing is wrong");
    expect(host.log).toBe("");
  },
);

test(
  "asked to stop under load, it answers every message that it stored",
  { tag },
  async ({ afterwards }) => {
    const { host, ada, talker } = await startTalk(afterwards);
    const talking = talker.talk(ada);
    await talker.confirms(50);
    const { conversationId } = ada.heard("message.new")[0].message;
    await host.stop("SIGTERM");
    await talking;
    await host.start();
    const { rev } = await ada.api.listMessages({ conversationId });
    expect(rev).toBe(talker.confirmed.length);
    expect(host.log).toBe("");
  },
);

test(
  "a backup taken under load restores to a working host, with DMs and files",
  { tag },
  async ({ afterwards }) => {
    const { host, ada, talker } = await startTalk(afterwards);
    const ben = await signUpAt(host, "Ben");
    await befriend(ada, ben);
    const [hers, his] = [
      await ScriptedDms.start(ada),
      await ScriptedDms.start(ben),
    ];
    const recoveryKey = await hers.saveRecoveryKey();
    const pair = await his.groups.pairWith(ada.id);
    await his.say(pair, "blue heron");

    let isBusy = true;
    const bytes = randomBytes(100_000);
    await upload(ada, bytes, "kept.bin");
    async function churnFiles() {
      while (isBusy) {
        const [{ id }] = [await upload(ada, bytes), await upload(ada, bytes)];
        await ada.api.deleteFile({ fileId: id });
      }
    }
    const load = Promise.all([talker.talk(ada, () => isBusy), churnFiles()]);
    await talker.confirms(100);
    const messageId = talker.confirmed.at(-1);
    const saved = await makeFolder(afterwards);
    await admin(host.env, "backup", saved).finally(() => (isBusy = false));
    await load;

    await host.destroy();
    await admin(host.env, "restore", saved);
    await host.start();
    expect(await admin(host.env, "check")).toContain("Nothing is wrong");
    const again = await signInAt(host, ada);
    expect((await again.api.getMessage({ messageId })).body).toBe(messageId);
    const { files } = await again.api.listFiles();
    expect(files.length).toBeGreaterThan(1);
    for (const { url } of files)
      expect(bytes.equals(await bytesOf(again, url))).toBe(true);

    const device = await ScriptedDms.start(again);
    await device.own.recover(recoveryKey);
    await device.say(pair, "still here");
    expect(await device.read(pair)).toEqual(["blue heron", "still here"]);
  },
);

test(
  "on a disk that is really full it says so, still reads, and recovers",
  { tag },
  async ({ afterwards }) => {
    const [DATA_DIR, port] = [await makeFolder(afterwards), await freePort()];
    const onSmallDisk =
      'mount -t tmpfs -o size=16m none "$DATA_DIR"; exec "$@"';
    const main = join(REPOSITORY, "apps/backend/dist/main.js");
    const backend = new Program(
      "unshare",
      ["--mount", "sh", "-ec", onSmallDisk, "sh", process.execPath, main],
      { DATA_DIR, PORT: `${port}` },
    );
    afterwards(() => backend.stop());
    await backend.listening(port);
    const ada = await signUpAt({ url: `http://127.0.0.1:${port}` }, "Ada");
    const { server, general } = await gather(ada);
    await ada.say(general.id, "heron before");

    const filler = `/proc/${backend.process.pid}/root${DATA_DIR}/filler`;
    await expect(writeFile(filler, Buffer.alloc(2 ** 24))).rejects.toThrow(
      "ENOSPC",
    );
    const full = { code: "disk_full" };
    await expect(ada.say(general.id, "heron refused")).rejects.toMatchObject(
      full,
    );
    await expect(upload(ada)).rejects.toMatchObject(full);
    await ada.connect();
    await ada.api.listMessages({ conversationId: general.id });

    await rm(filler);
    await ada.say(general.id, "heron after");
    await upload(ada);
    const { messages } = await ada.api.searchMessages({
      serverId: server.id,
      q: "heron",
    });
    expect(messages.map(({ body }) => body)).toEqual([
      "heron after",
      "heron before",
    ]);
  },
);
