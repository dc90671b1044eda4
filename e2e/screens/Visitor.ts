import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { expect, type Page, type Request } from "@playwright/test";
import sharp from "sharp";
import { DEMO_RECOVERY_KEY } from "../../dev/host/src/demo/recovery-key";
import { REPOSITORY } from "../support/host";

const LOCALES = join(REPOSITORY, "apps/frontend/src/i18n/locales");
const PRESSABLE =
  ":is(button, a, [role=button], [role=link], [role=menuitem], [role=tab], [role=radio], [role=checkbox]):not([inert] *, [aria-disabled=true])";
const HAS_MENU = ":is([role=article], a, button, [role=link]):not([inert] *)";

const frameOf = (background: string) => ({
  create: { width: 64, height: 48, channels: 3, background },
});
export const GIF = {
  name: "Dot.gif",
  mimeType: "image/gif",
  buffer: await sharp(["teal", "gold"].map(frameOf), {
    join: { animated: true },
  })
    .gif()
    .toBuffer(),
};

const CALM_FRAMES = 4;
/** React holds back a lazy screen for 300 ms. */
const FRAMES_AFTER_CODE = 24;

function flatten(words, path: string): [string, string][] {
  return Object.entries(words).flatMap(([key, value]) =>
    typeof value === "string"
      ? [[path + key, value]]
      : flatten(value, `${path}${key}.`),
  );
}

function wordsOf(language: string) {
  const read = (file: string) =>
    JSON.parse(readFileSync(join(LOCALES, file), "utf8"));
  return new Map(
    language === "en"
      ? readdirSync(join(LOCALES, "en"))
          .filter((name) => name.endsWith(".json"))
          .flatMap((name) =>
            flatten(read(`en/${name}`), name.replace(".json", ":")),
          )
      : Object.entries(read(`${language}.json`)).flatMap(([namespace, words]) =>
          flatten(words, `${namespace}:`),
        ),
  );
}

/** Resolves once the page has not changed for some frames. A timer or meter never rests, so it gives up. */
async function atRest(frames: number) {
  let calmFrames = 0;
  const watcher = new MutationObserver(() => (calmFrames = 0));
  watcher.observe(document.body, {
    subtree: true,
    childList: true,
    attributes: true,
  });
  for (let frame = 0; frame < 60 && calmFrames++ < frames; frame++)
    await new Promise(requestAnimationFrame);
  watcher.disconnect();
}

/** Raises the event directly, which is several times faster than a mouse. `measure` checks that a mouse could. */
function strike(control: Element, type: string) {
  control.scrollIntoView({ block: "nearest", inline: "nearest" });
  const { x, y, width, height } = control.getBoundingClientRect();
  control.dispatchEvent(
    new MouseEvent(type, {
      bubbles: true,
      cancelable: true,
      clientX: x + width / 2,
      clientY: y + height / 2,
    }),
  );
}

/** Moves through the app without reloading it, in any language. */
export class Visitor {
  readonly words: Map<string, string>;
  private hasLoadedCode = false;
  private readonly unanswered = new Set<Request>();

  constructor(
    readonly page: Page,
    language = "en",
  ) {
    this.words = wordsOf(language);
    page.on("request", (request) => {
      this.unanswered.add(request);
      this.hasLoadedCode ||= request.resourceType() === "script";
    });
    page.on("response", (answer) => this.unanswered.delete(answer.request()));
    page.on("requestfailed", (request) => this.unanswered.delete(request));
  }

  get sheets() {
    return this.page.locator("[aria-modal=true]");
  }

  /**
   * A key such as "shell:rail.add" gives its words, and "media:manage=Dot" also
   * says what fills its blank. Anything else is part of what someone wrote.
   */
  says(phrase: string): RegExp {
    // A spoken name leaves out soft hyphens.
    const escaped = (text: string) =>
      text.replace(/[.?+*()[\]|]/g, "\\$&").replaceAll("\u00ad", "\u00ad?");
    const [key, filling = ""] = phrase.split("=");
    const words = this.words.get(key);
    return words
      ? new RegExp(
          `^${escaped(words).replace(/{{.+?}}/g, `(?=.).*${filling}.*`)}($|:)`,
        )
      : new RegExp(escaped(key));
  }

  async sees(key: string) {
    const { page } = this;
    const name = this.says(key);
    await page
      .getByLabel(name)
      .or(page.getByText(name))
      .filter({ visible: true })
      .first()
      .waitFor();
    await this.settle();
  }

  async settle() {
    const loading = `[role=progressbar][aria-label="${this.words.get("common:loading")}"]:not([inert] *):visible`;
    await expect(async () => {
      const frames = this.hasLoadedCode ? FRAMES_AFTER_CODE : CALM_FRAMES;
      this.hasLoadedCode &&= this.unanswered.size > 0;
      await this.page.evaluate(atRest, frames);
      expect(this.hasLoadedCode).toBe(false);
      expect([...this.unanswered].map((each) => each.url())).toEqual([]);
      // Behind a question, the button that asked it spins.
      const front = await this.front();
      expect(await front.locator(loading).count(), "still loading").toBe(0);
    }).toPass({ intervals: [20], timeout: 20_000 });
  }

  /** As the browser's own Forward button would. */
  async go(path: string) {
    await this.page.evaluate((address) => {
      history.pushState(null, "", address);
      dispatchEvent(new PopStateEvent("popstate"));
    }, path);
    await this.settle();
  }

  /**
   * Presses controls by their labels or words. "menu of …" asks for one's menu,
   * "file for …" also picks a picture, and "key …" uses the keyboard.
   */
  async press(...steps: string[]) {
    for (const step of steps) {
      const [, how, what] = /^(?:(menu of|file for|key) )?(.+)/.exec(step);
      const chooser =
        how === "file for" && this.page.waitForEvent("filechooser");
      if (how === "key") await this.page.keyboard.press(what);
      else if (how === "menu of")
        await this.raise("contextmenu", HAS_MENU, what);
      else await this.raise("click", PRESSABLE, what);
      if (chooser) await (await chooser).setFiles(GIF);
      await this.settle();
    }
  }

  private async front() {
    return (await this.sheets.count()) > 0 ? this.sheets.last() : this.page;
  }

  private async raise(type: string, among: string, phrase: string) {
    const name = this.says(phrase);
    const controls = (await this.front()).locator(among);
    await controls
      .and(this.page.getByLabel(name))
      .or(controls.getByText(name))
      .filter({ visible: true })
      .first()
      .evaluate(strike, type);
  }

  /** Some sheets read from the disk or a device before they open. */
  async awaitSheet() {
    if ((await this.sheets.count()) > 0) return;
    await this.sheets.waitFor();
    await this.settle();
  }

  fill(key: string, text: string) {
    return this.page.getByRole("textbox", { name: this.says(key) }).fill(text);
  }

  async closeSheets(keep: number) {
    await expect(async () => {
      if ((await this.sheets.count()) > keep)
        await this.page.keyboard.press("Escape");
      expect(await this.sheets.count()).toBe(keep);
    }).toPass({ intervals: [20], timeout: 20_000 });
  }

  /** The app is unloaded meanwhile. */
  async signInAtProvider(button: string, name: string) {
    await this.raise("click", PRESSABLE, button);
    const field = this.page.locator("form input[name=name]");
    await field.fill(name);
    await field.press("Enter");
  }

  /** From a direct conversation on a device that is not linked yet. */
  async unlockMessages() {
    await this.press("keys:locked.byKey");
    await this.fill("keys:recovery.label", DEMO_RECOVERY_KEY);
    await this.press("keys:recovery.unlock");
    await expect(this.sheets).toHaveCount(0);
    await expect(
      this.page.getByText(this.says("keys:locked.done")),
    ).toBeHidden();
  }
}
