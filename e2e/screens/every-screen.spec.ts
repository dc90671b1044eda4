import type { ScriptedUser } from "@bandstand/dev-host";
import { ROUTES } from "./app";
import { expect, signIn } from "../support/fixtures";
import { common } from "../support/config";
import { test } from "./fixtures";
import { Inspector, PALETTE, TEXT_SCALE, type Findings } from "./Inspector";
import * as scenes from "./scenes";
import { sheetsAt } from "./sheets";

/** `PHONE=390x844` tries a larger one. */
const [width, height] = (process.env.PHONE ?? "320x568").split("x").map(Number);
const SIGNED_OUT = ["sign in", "sign up"];
/** `SCREENS=board|forum` narrows a run to some of the tour, and `LANGUAGES=ja,ru` tries others. */
const SCREENS = process.env.SCREENS;
const LANGUAGES = process.env.LANGUAGES ?? "en,de,ar";

// Go Live needs a camera, and a slow one costs least. With two, the studio asks which.
const { launchOptions } = common.use;
const CAMERA = [
  "--use-fake-device-for-media-stream=fps=5,device-count=2",
  "--use-fake-ui-for-media-stream",
  "--allow-loopback-in-peer-connection",
];
test.use({
  launchOptions: { ...launchOptions, args: [...launchOptions.args, ...CAMERA] },
});

async function chooseLook(ada: Inspector) {
  await ada.go("/settings/appearance");
  const label = ada.page.getByText(ada.says("shell:appearance.textSize"));
  const size = () =>
    label.evaluate((text) => parseFloat(getComputedStyle(text).fontSize));
  const before = await size();
  await ada.press(PALETTE.name);
  await ada.page.getByRole("slider").press("End");
  for (let tenths = 16; tenths > Math.round(TEXT_SCALE * 10); tenths--)
    await ada.press("shell:appearance.smaller");
  await expect.poll(size).toBeCloseTo(before * TEXT_SCALE);
}

for (const language of LANGUAGES.split(",")) {
  test(
    `every screen and sheet takes 160% text and theme 7 with no control clipped, in ${language}`,
    { tag: "@check-12" },
    async (
      { tour: { url, cast, screens }, newDevice, isMobile },
      { project },
    ) => {
      test.setTimeout(600_000);
      expect(Object.keys(screens).sort(), "a screen for each route").toEqual(
        ROUTES,
      );
      const paths = Object.assign({}, ...Object.values(screens));
      const stage = { cast, paths };
      const findings: Findings = { faults: [], seen: new Map() };

      async function arrive({ api, login }: ScriptedUser) {
        await api.updateAccount({ locale: language });
        const page = await newDevice({
          baseURL: url,
          reducedMotion: "reduce",
          serviceWorkers: "block",
          ...(isMobile && { viewport: { width, height } }),
        });
        await page.goto("/");
        await signIn(page, login);
        await page.mouse.move(0, 0);
        await expect(page.locator("html")).toHaveAttribute("lang", language);
        await expect(page.locator("html")).toHaveAttribute(
          "dir",
          language === "ar" ? "rtl" : "ltr",
        );
        const inspector = new Inspector(page, language, findings);
        if (language === "en") await inspector.bringAxe();
        await chooseLook(inspector);
        return inspector;
      }

      await scenes.addProps(stage);
      const ada = await arrive(cast.ada);
      await ada.visit("locked dm", paths.dm);
      await ada.unlockMessages();
      for (const name of Object.keys(paths))
        if (!SIGNED_OUT.includes(name) && name.match(SCREENS ?? ""))
          await ada.visit(name, paths[name]);

      if (!SCREENS) {
        if (!isMobile) await scenes.studioAtWork(ada);
        await scenes.linkRequest(ada, stage);
        await scenes.overtakenNote(ada, stage);
        await scenes.pairedDeck(ada, stage);
        await scenes.call(ada, stage);
        const cleo = await arrive(cast.cleo);
        await scenes.onAir(ada, cleo, stage);
        await scenes.asGuest(cleo, stage);
        await scenes.signedOut(ada, stage);
        await scenes.byProvider(ada, stage);
        for (const way of sheetsAt(project.name))
          if (findings.seen.get(way) !== "sheet")
            findings.faults.push(`${way}: no sheet was measured`);
      }
      expect(findings.faults).toEqual([]);
    },
  );
}
