import { readdirSync } from "node:fs";
import { mkdir, readFile, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import { gunzipSync } from "node:zlib";
import { ScriptedDms } from "@bandstand/dev-host";
import { expect, test } from "vitest";
import { bytesOf } from "../../../backend/test/files";
import {
  admin,
  makeFolder,
  startOnDisk,
} from "../../../backend/test/upkeep/disk-host";
import { show, TestDevice } from "../device";
import { showDm } from "../dms";
import { DEVICE_STORES, SAMPLES } from "./sample";

async function unpack(files: Record<string, string>) {
  const folder = await makeFolder();
  for (const [name, bytes] of Object.entries(files)) {
    await mkdir(dirname(join(folder, name)), { recursive: true });
    await writeFile(join(folder, name), bytes, "latin1");
  }
  return folder;
}

test.each(readdirSync(SAMPLES))(
  "the backup, database, envelopes and device storage of %s still open",
  async (name) => {
    const sample = JSON.parse(
      String(gunzipSync(await readFile(SAMPLES + name))),
    );
    const { general, pair } = sample;
    const folder = await unpack(sample.backup);
    expect(await admin(await makeFolder(), "restore", folder)).toContain(
      "Restored",
    );

    // Used as a data folder, it is upgraded in place.
    const host = await startOnDisk(folder);
    const ada = await host.signIn(sample.login);
    const { messages } = await ada.api.searchMessages({
      ...general,
      q: "heron",
    });
    expect(messages).toMatchObject([
      { body: "héron 山", reactions: [{ emoji: "👍", count: 1 }] },
    ]);
    expect(String(await bytesOf(ada, messages[0].attachments[0].url))).toBe(
      "the route",
    );

    const hers = await ScriptedDms.start(ada);
    await hers.own.recover(sample.recoveryKey);
    expect(await hers.read(pair)).toEqual(["sealed words"]);

    const device = new TestDevice();
    for (const store of DEVICE_STORES) {
      for (const [key, value] of sample.device[store])
        await device[store].set(key, value.replaceAll(sample.url, host.url));
    }
    device.network.set(false);
    await device.launch();
    const { profile } = device;
    expect(profile.servers.all[0].info.name).toBe("Sample Crew");
    expect((await show(profile, general)).bodies()).toEqual(["héron 山"]);
    await (await showDm(profile, pair)).shows("sealed words");
    expect(profile.drafts.get({ id: pair }).text).toBe("half a thought");
    device.network.set(true);
    await expect
      .poll(() => hers.read(pair))
      .toEqual(["sealed words", "queued words"]);
  },
);
