import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { expect, type Page, type Request } from "@playwright/test";
import { DEMO_RECOVERY_KEY } from "../../dev/host/src/demo/recovery-key";
import { REPOSITORY } from "../support/host";

const LOCALES = join(REPOSITORY, "apps/frontend/src/i18n/locales");
const PRESSABLE =
  ":is(button, a, [role=button], [role=link], [role=menuitem], [role=tab], [role=radio]):not([inert] *)";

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

  /** A key such as "shell:rail.add" gives its words; anything else is part of what someone wrote. */
  says(key: string): RegExp {
    const escaped = (text: string) => text.replace(/[.?+*()[\]|]/g, "\\$&");
    const words = this.words.get(key);
    return words
      ? new RegExp(`^${escaped(words).replace(/{{.+?}}/g, ".+")}($|:)`)
      : new RegExp(escaped(key));
  }

  async settle() {
    const loading = this.page.locator(
      `[role=progressbar][aria-label="${this.words.get("common:loading")}"]:not([inert] *):visible`,
    );
    await expect(async () => {
      const frames = this.hasLoadedCode ? FRAMES_AFTER_CODE : CALM_FRAMES;
      this.hasLoadedCode &&= this.unanswered.size > 0;
      await this.page.evaluate(atRest, frames);
      expect(this.hasLoadedCode).toBe(false);
      expect([...this.unanswered].map((each) => each.url())).toEqual([]);
      expect(await loading.count(), "still loading").toBe(0);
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

  /** Presses a control by its label or words. "menu of …" asks for its menu instead. */
  async press(step: string) {
    const key = step.replace("menu of ", "");
    const name = this.says(key);
    const { page, sheets } = this;
    const front = (await sheets.count()) > 0 ? sheets.last() : page;
    const controls = front.locator(
      key === step
        ? PRESSABLE
        : ":is([role=article], a, button, [role=link]):not([inert] *)",
    );
    await controls
      .and(page.getByLabel(name))
      .or(controls.getByText(name))
      .filter({ visible: true })
      .first()
      .click({ button: key === step ? "left" : "right" });
    await page.mouse.move(0, 0);
    await this.settle();
  }

  fill(key: string, text: string) {
    return this.page.getByRole("textbox", { name: this.says(key) }).fill(text);
  }

  async closeSheets() {
    await expect(async () => {
      if ((await this.sheets.count()) > 0)
        await this.page.keyboard.press("Escape");
      expect(await this.sheets.count()).toBe(0);
    }).toPass({ intervals: [20], timeout: 20_000 });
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
