import { join } from "node:path";
import { test, type Page } from "@playwright/test";
import axe from "axe-core";
import { deriveColors, PALETTES } from "./app";
import { isWide } from "../support/shell";
import { measure } from "./measure";
import { runsFrom, sheetsAt } from "./sheets";
import { Visitor } from "./Visitor";

/** `SCREENSHOTS=folder` keeps a picture of each screen, and `THEME=2` and `TEXT_SIZE=100` try another look. */
const SCREENSHOTS = process.env.SCREENSHOTS;
const THEME = process.env.THEME ?? "7";
export const PALETTE = PALETTES[Number(THEME) - 1];
export const TEXT_SCALE = Number(process.env.TEXT_SIZE ?? 160) / 100;

const rgb = (hex: string) =>
  `rgb(${Buffer.from(hex.slice(1), "hex").join(", ")})`;
const coloursOf = ({ page, surface, text, brand }) =>
  [page, surface, text, brand].map(rgb);
/** Every theme draws white on black over pictures. */
const SHARED = [...coloursOf(PALETTE), rgb("#000000"), rgb("#FFFFFF")];
const COLORS = {
  page: rgb(PALETTE.page),
  // A short menu may show only the shade of its panel.
  inks: [...coloursOf(PALETTE), rgb(deriveColors(PALETTE).colors.raised)],
  foreign: PALETTES.flatMap(coloursOf).filter((each) => !SHARED.includes(each)),
};

export interface Findings {
  faults: string[];
  /** What was in front, by the way to it. */
  seen: Map<string, "screen" | "sheet">;
}

/** Notes every fault that it meets, so that one run shows them all. */
export class Inspector extends Visitor {
  private usesAxe = false;
  private readonly width = test.info().project.name;

  constructor(
    page: Page,
    language: string,
    private readonly findings: Findings,
  ) {
    super(page, language);
  }

  async bringAxe() {
    await this.page.evaluate(axe.source);
    await this.page.addInitScript(axe.source);
    this.usesAxe = true;
  }

  async visit(screen: string, path: string) {
    await this.go(path);
    // It goes on air, so it shows no sign of waiting for its socket.
    if (screen === "camera page") await this.page.getByRole("alert").waitFor();
    await this.explore(screen);
  }

  /** Inspects what is in front, and all that can be opened from it. */
  async explore(screen: string) {
    const alreadyOpen = await this.sheets.count();
    await this.inspect(screen);
    for (const steps of runsFrom(screen, this.width)) {
      await this.follow(screen, steps);
      await this.closeSheets(alreadyOpen);
    }
  }

  private async inspect(name: string) {
    const { seen } = this.findings;
    if (seen.has(name)) return;
    seen.set(name, (await this.sheets.count()) > 0 ? "sheet" : "screen");
    // What was only passing through, such as a list finding its place, is no fault.
    let faults = await this.measure(name);
    if (faults.length > 0)
      faults = await this.settle().then(() => this.measure(name));
    const crash = this.page.getByText(this.says("shell:crash.title"));
    if (await crash.isVisible()) faults.push("it crashed");
    if (this.usesAxe) faults.push(...(await this.askAxe()));
    for (const fault of faults) this.note(name, fault);
    if (SCREENSHOTS) await this.photograph(name);
  }

  /** Presses one control after another, and inspects what each brings up. */
  private async follow(screen: string, steps: string[]) {
    let name = screen;
    for (const step of steps) {
      name += ` > ${step}`;
      try {
        await this.press(step);
        if (sheetsAt(this.width).includes(name)) await this.awaitSheet();
      } catch (error) {
        this.note(name, error.message);
        break;
      }
      await this.inspect(name);
    }
  }

  /** Also printed at once, since a run takes a while. */
  private note(name: string, fault: string) {
    this.findings.faults.push(`${name}: ${fault}`);
    process.stderr.write(`${name}: ${fault}\n`);
  }

  private measure(name: string) {
    const isPicture = name.includes("media:open.image");
    return this.page.evaluate(measure, {
      textScale: TEXT_SCALE,
      colors: isPicture ? { ...COLORS, inks: SHARED } : COLORS,
      labels: [...this.words.values()].join("\n"),
      passing: this.words.get("chat:timeline.jumpToPresent"),
      minTargetPt: isWide(this.page) ? 24 : 44,
    });
  }

  private async askAxe() {
    const violations = await this.page.evaluate(async () => {
      const sheet = [...document.querySelectorAll("[aria-modal=true]")].at(-1);
      const found = await window.axe.run(sheet ?? document, {
        reporter: "no-passes",
        selectors: false,
      });
      return found.violations;
    });
    return violations
      .filter(({ impact }) => impact === "serious" || impact === "critical")
      .map(
        ({ id, nodes: [first] }) =>
          `${id} at ${first.html.replace(/ (class|style)=".*?"/g, "").slice(0, 200)} ${first.any[0]?.message ?? ""}`,
      );
  }

  private async photograph(name: string) {
    const language = await this.page.locator("html").getAttribute("lang");
    const run = `${test.info().project.name}-${language}-${PALETTE.id}`;
    const file = `${String(this.findings.seen.size).padStart(3, "0")} ${name}`;
    await this.page.screenshot({
      path: join(SCREENSHOTS, run, `${file.replace(/\W+/g, "-")}.jpg`),
    });
  }
}
