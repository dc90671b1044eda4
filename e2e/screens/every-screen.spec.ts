import { uniqueLogin, type ScriptedUser } from "@bandstand/dev-host";
import { ROUTES } from "./app";
import { expect, signIn } from "../support/fixtures";
import { common } from "../support/config";
import { test } from "./fixtures";
import { Inspector, PALETTE, TEXT_SCALE } from "./Inspector";
import { SHEETS } from "./sheets";

const SMALL_PHONE = { viewport: { width: 320, height: 568 } };
const SIGNED_OUT = ["sign in", "sign up"];
/** `SCREENS=board|forum` narrows a run while something is being mended. */
const WANTED = new RegExp(process.env.SCREENS ?? "");

// Go Live needs a camera, and a slow one costs least.
const { launchOptions } = common.use;
const CAMERA = [
  "--use-fake-device-for-media-stream=fps=5",
  "--use-fake-ui-for-media-stream",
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
  await expect.poll(size).toBeCloseTo(before * TEXT_SCALE);
}

/** Plays a desktop studio, and pairs the deck with it. */
async function pairDeck(ada: Inspector, desktop: ScriptedUser) {
  const scenes = ["Main", "Starting soon", "Interval"].map((name) => ({
    id: name,
    name,
  }));
  const { code } = await desktop.api.createPairingCode();
  await ada.press("studio:pair.withDesktop");
  await ada.fill("studio:pair.code", code);
  await ada.press("studio:pair.submit");
  await desktop.hears("desktop.followed");
  await desktop.request({
    type: "desktop.beat",
    sentAt: Date.now(),
    deck: {
      target: "studio",
      isReady: true,
      scenes,
      activeSceneId: "Main",
      isMuted: false,
      isBuffering: true,
      recordingSince: null,
      fault: null,
    },
  });
  await expect(ada.page.getByText("Interval")).toBeVisible();
}

for (const language of ["en", "de", "ar"]) {
  test(
    `every screen and sheet takes 160% text and theme 7 with no control clipped, in ${language}`,
    { tag: "@check-12" },
    async ({ tour: { url, cast, screens }, newDevice, isMobile }) => {
      test.setTimeout(600_000);
      expect(Object.keys(screens).sort(), "a screen for each route").toEqual(
        ROUTES,
      );
      const paths = Object.assign({}, ...Object.values(screens));
      expect(Object.keys(paths)).toEqual(
        expect.arrayContaining(Object.keys(SHEETS)),
      );

      await cast.ada.api.updateAccount({ locale: language });
      const page = await newDevice({
        baseURL: url,
        reducedMotion: "reduce",
        serviceWorkers: "block",
        ...(isMobile && SMALL_PHONE),
      });
      await page.goto("/");
      await signIn(page, cast.ada.login);
      await expect(page.locator("html")).toHaveAttribute("lang", language);
      await expect(page.locator("html")).toHaveAttribute(
        "dir",
        language === "ar" ? "rtl" : "ltr",
      );
      const ada = new Inspector(page, language);
      if (language === "en") await ada.bringAxe();
      await chooseLook(ada);

      async function visit(name: string) {
        if (!WANTED.test(name)) return;
        await ada.go(paths[name]);
        await ada.inspect(name);
        for (const steps of SHEETS[name] ?? []) await ada.follow(name, steps);
      }

      await ada.go(paths.dm);
      await ada.inspect("locked dm");
      await ada.unlockMessages();
      for (const name of Object.keys(paths))
        if (!SIGNED_OUT.includes(name)) await visit(name);

      await ada.go(paths.deck);
      await pairDeck(ada, cast.ada);
      await ada.inspect("paired deck");

      await ada.go(paths.home);
      const roomId = paths.dm.split("/").pop();
      const media = {
        audio: true,
        video: false,
        screen: false,
        deafened: false,
      };
      await cast.ben.request({ type: "call.join", roomId, media });
      await expect(ada.sheets).toBeVisible();
      await ada.settle();
      await ada.inspect("incoming call");
      await ada.press("calls:ring.accept");
      await expect(
        page.getByLabel(ada.says("calls:controls.label")),
      ).toBeVisible();
      await ada.inspect("call");
      await ada.press("calls:controls.leave");
      await expect(ada.sheets).toBeHidden();

      await ada.go(paths.settings);
      await ada.press("shell:signOut.title");
      await ada.press("shell:signOut.title");
      await expect(page).toHaveURL(/sign-in/);
      for (const name of SIGNED_OUT) await visit(name);
      const { email, password } = uniqueLogin("Newcomer");
      await ada.fill("auth:email", email);
      await ada.fill("auth:password", password);
      await ada.follow("sign up", ["auth:signUp.submit"]);
      await expect(
        page.getByLabel(ada.says("auth:identity.username")),
      ).toBeVisible();

      expect(ada.faults).toEqual([]);
    },
  );
}
