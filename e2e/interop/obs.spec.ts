import { mkdir, readdir, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import { freePort } from "@bandstand/dev-host";
import { OBSWebSocket } from "obs-websocket-js/json";
import { PHONE } from "../support/config";
import { expect, test } from "../support/fixtures";
import { button } from "../support/shell";
import { choose, expectOnAir, pair } from "../support/studio";
import { Program } from "./Program";
import { startDisplay } from "./startDisplay";

const PASSWORD = "only for this test";
/** A recording joins the replay buffer's encoder at its next keyframe, which by default is 25 s away at this frame rate. */
const KEYFRAME_EVERY = 10;

async function configure(home: string, port: number) {
  const files = {
    "global.ini": `[General]\nFirstRun=true
[Basic]\nProfile=Test\nProfileDir=Test\nSceneCollection=Test\nSceneCollectionFile=Test
[BasicWindow]\nPreviewEnabled=false
[OBSWebSocket]\nFirstLoad=false\nServerEnabled=true\nServerPort=${port}\nAuthRequired=true\nServerPassword=${PASSWORD}\n`,
    "basic/profiles/Test/basic.ini": `[General]\nName=Test
[Video]\nBaseCX=320\nBaseCY=180\nOutputCX=320\nOutputCY=180\nFPSCommon=10
[SimpleOutput]\nFilePath=${home}\nRecQuality=Stream\nRecRB=true
StreamEncoder=x264\nPreset=ultrafast\nUseAdvanced=true\nx264Settings=keyint=${KEYFRAME_EVERY}\n`,
  };
  for (const [name, text] of Object.entries(files)) {
    const path = join(home, "obs-studio", name);
    await mkdir(dirname(path), { recursive: true });
    await writeFile(path, text);
  }
}

test(
  "the deck switches scenes, mutes, records and saves a clip in OBS",
  { tag: ["@obs", "@studio"] },
  async ({ newUser, openAs }, info) => {
    const home = info.outputPath("obs");
    const port = await freePort();
    await configure(home, port);
    const { DISPLAY, stop } = await startDisplay();
    const launch = () =>
      new Program(
        "obs",
        ["--multi", "--disable-updater", "--disable-missing-files-check"],
        {
          DISPLAY,
          HOME: home,
          XDG_CONFIG_HOME: home,
          LIBGL_ALWAYS_SOFTWARE: "1",
          QT_QPA_PLATFORM: "xcb",
        },
      );
    let program: Program | undefined;
    // The test's own view of OBS, apart from the app's.
    const obs = new OBSWebSocket();
    const asked = (request, data?) =>
      expect.poll(() => obs.call(request, data));
    const videos = async () =>
      (await readdir(home)).filter((name) => name.endsWith(".mkv"));

    try {
      program = launch();
      const ada = await newUser("Ada");
      const phone = await openAs(ada, "/remote/deck", PHONE);
      const pc = await openAs(ada, "/studio");
      await pc.getByRole("tab", { name: "OBS" }).click();
      await pair(pc, phone);

      await program.listening(port);
      await obs.connect(`ws://127.0.0.1:${port}`, PASSWORD);
      await expect(() =>
        obs.call("GetSceneItemList", { sceneName: "Scene" }),
      ).toPass();
      const voice = { inputName: "Voice" };
      await obs.call("CreateInput", {
        ...voice,
        sceneName: "Scene",
        inputKind: "ffmpeg_source",
      });

      await test.step("a wrong password is named", async () => {
        const password = pc.getByLabel("Server password");
        await pc.getByLabel("Port", { exact: true }).fill(String(port));
        await password.fill("a guess");
        await button(pc, "Connect").click();
        await expect(
          pc.getByText("OBS didn't accept that password."),
        ).toBeVisible();
        await password.fill(PASSWORD);
        await button(pc, "Connect").click();
        await expectOnAir(phone, "Scene");
      });

      await test.step("scenes follow in both directions", async () => {
        await obs.call("CreateScene", { sceneName: "Interval" });
        await button(phone, "Interval").click();
        await asked("GetCurrentProgramScene").toMatchObject({
          currentProgramSceneName: "Interval",
        });
        await expectOnAir(phone, "Interval");
        await obs.call("SetCurrentProgramScene", { sceneName: "Scene" });
        await expectOnAir(phone, "Scene");
      });

      await test.step("the chosen input is muted", async () => {
        await pc.getByLabel(/^Microphone in OBS/).click();
        await choose(pc, "Voice");
        await expect(pc.getByLabel("Microphone in OBS: Voice")).toBeVisible();
        await button(phone, "Mute mic").click();
        await asked("GetInputMute", voice).toEqual({ inputMuted: true });
        await expect(button(phone, "Unmute mic")).toBeVisible();
      });

      await test.step("a recording and a clip reach OBS's folder", async () => {
        await button(phone, "Clip").click();
        await expect(
          phone.getByText("The replay buffer is stopped."),
        ).toBeVisible();
        await button(phone, "Start replay buffer").click();
        await expect(button(phone, "Stop replay buffer")).toBeVisible();
        await button(phone, "Record").click();
        await asked("GetRecordStatus").toMatchObject({ outputActive: true });
        await expect(phone.getByRole("timer")).toHaveText(/0:0[5-9]/);
        await button(phone, "Clip").click();
        await expect(phone.getByText("Clip saved")).toBeVisible();
        await button(phone, "Stop recording").click();
        await expect(button(phone, "Record")).toBeVisible();
        expect(await videos()).toEqual([
          expect.stringMatching(/^\d/),
          expect.stringMatching(/^Replay/),
        ]);
      });

      await test.step("the deck greys out without OBS, and the saved password brings it back", async () => {
        await program.stop();
        await expect(button(phone, "Clip")).toBeDisabled();
        await expect(phone.getByText("OBS isn't answering.")).toBeVisible();
        await pc.reload();
        program = launch();
        await expect(button(phone, "Clip")).toBeEnabled({ timeout: 60_000 });
      });
    } finally {
      await obs.disconnect();
      await program?.stop();
      await stop();
    }
  },
);
