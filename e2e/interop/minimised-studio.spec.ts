import { execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import { ScriptedUser } from "@bandstand/dev-host";
import { chromium } from "@playwright/test";
import { findProgram, findWholeChromium } from "../support/chromium";
import { expect, signIn, test } from "../support/fixtures";
import {
  addSource,
  choose,
  exportTake,
  programOf,
  showCode,
  shrinkProgram,
} from "../support/studio";
import { colourAt } from "../support/test-card";
import { fakeDevices } from "../support/webrtc";
import { Program } from "./Program";
import { startDisplay } from "./startDisplay";

const RECORD_FOR_MS = 15_000;
/** A page's own timers would give one. The full thirty is the benchmark's to measure. */
const SURELY_UNTHROTTLED_FPS = 5;

test(
  "a minimised studio keeps drawing, and its recording survives the browser being killed",
  { tag: ["@studio", "@xvfb"] },
  async ({ host, newUser }, info) => {
    const folder = info.outputPath("browser");
    const executablePath = findWholeChromium();
    const { args } = fakeDevices().launchOptions;
    const address = `${host.url}/studio`;
    async function withDebugger(work) {
      const context = await chromium.launchPersistentContext(folder, {
        executablePath,
        args,
      });
      try {
        const page = await context.newPage();
        await page.goto(address);
        return await work(page);
      } finally {
        await context.close();
      }
    }

    const { api, login } = await newUser("Ada");
    const deck = new ScriptedUser(host.url, login, await api.login(login));
    const { id: linkId } = await withDebugger(async (pc) => {
      await signIn(pc, login);
      await shrinkProgram(pc);
      await addSource(pc, "Webcam");
      await choose(pc, "fake_device_0");
      await expect.poll(() => colourAt(programOf(pc), 0.9, 0.9)).toBe("green");
      return deck.api.pairDesktop({ code: await showCode(pc) });
    });

    // A page with a debugger attached always counts as visible, so only the deck drives this one.
    const { DISPLAY, stop } = await startDisplay();
    const env = { DISPLAY, HOME: folder };
    const xdotool = (...words: string[]) =>
      execFileSync(findProgram("xdotool"), words, {
        env,
        encoding: "utf8",
        timeout: 60_000,
      }).trim();
    const programs: Program[] = [];
    let recordedMs = 0;
    try {
      programs.push(new Program("openbox", [], env));
      const own = [
        `--user-data-dir=${folder}`,
        "--no-sandbox",
        "--no-first-run",
        "--disable-gpu",
        "--password-store=basic",
        `--app=${address}`,
      ];
      programs.unshift(
        new Program("env", [executablePath, ...args, ...own], env),
      );
      await deck.connect();
      await deck.request({ type: "desktop.follow", linkId });
      const lastBeat = () => deck.heard("desktop.beat").at(-1);
      await expect.poll(lastBeat, { timeout: 90_000 }).toBeDefined();

      const visible = ["search", "--onlyvisible", "--name", "Studio"];
      xdotool(
        "windowminimize",
        "--sync",
        xdotool("search", "--sync", ...visible.slice(1)),
      );
      expect(() => xdotool(...visible)).toThrow();

      const action = { kind: "record", on: true } as const;
      await deck.request({
        type: "deck.press",
        linkId,
        pressId: randomUUID(),
        madeAt: Date.now(),
        action,
      });
      expect((await deck.hears("deck.outcome")).refusal).toBeNull();
      const since = lastBeat().deck.recordingSince;
      await expect
        .poll(() => lastBeat().sentAt - since, { timeout: 2 * RECORD_FOR_MS })
        .toBeGreaterThan(RECORD_FOR_MS);
      recordedMs = Date.now() - since;
    } finally {
      for (const program of programs) await program.stop("SIGKILL");
      await stop();
      deck.disconnect();
    }

    await withDebugger(async (pc) => {
      const { path, seconds } = await exportTake(pc, "Recording");
      expect(seconds).toBeGreaterThan(recordedMs / 1000 - 3);
      // Decodes it all, and lists only the frames in which the picture has moved.
      const moving = execFileSync(
        findProgram("ffmpeg"),
        [
          "-i",
          path,
          ..."-v error -xerror -an -vf mpdecimate -vsync vfr -f framecrc -".split(
            " ",
          ),
        ],
        { encoding: "utf8" },
      ).match(/^0,/gm);
      expect(moving.length / seconds).toBeGreaterThan(SURELY_UNTHROTTLED_FPS);
    });
  },
);
