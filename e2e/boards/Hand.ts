import {
  expect,
  type CDPSession,
  type Locator,
  type Page,
} from "@playwright/test";
import { isWide } from "../support/shell";

const STEPS = 6;

/** A mouse on PC and a finger on a phone, for drags that stop on the way. */
export class Hand {
  private at = { x: 0, y: 0 };

  private constructor(
    private readonly page: Page,
    private readonly finger?: CDPSession,
  ) {}

  static async on(page: Page) {
    if (isWide(page)) return new Hand(page);
    return new Hand(page, await page.context().newCDPSession(page));
  }

  async pickUp(thing: Locator) {
    await thing.click({ trial: true });
    const { x, y } = await thing.boundingBox();
    this.at = { x: x + 60, y: y + 20 };
    if (this.finger) {
      await this.touch("touchStart");
    } else {
      await this.page.mouse.move(this.at.x, this.at.y);
      await this.page.mouse.down();
      await this.moveTo({ x: this.at.x + 24 });
    }
    await expect(this.page.getByTestId("carried")).toBeVisible();
  }

  async moveTo({ x = this.at.x, y = this.at.y }) {
    const from = this.at;
    for (let step = 1; step <= STEPS; step++) {
      const along = step / STEPS;
      this.at = {
        x: from.x + (x - from.x) * along,
        y: from.y + (y - from.y) * along,
      };
      if (this.finger) await this.touch("touchMove");
      else await this.page.mouse.move(this.at.x, this.at.y);
    }
  }

  async letGo() {
    if (this.finger) await this.touch("touchEnd", []);
    else await this.page.mouse.up();
    await expect(this.page.getByTestId("carried")).toBeHidden();
  }

  private touch(type, touchPoints = [this.at]) {
    return this.finger.send("Input.dispatchTouchEvent", { type, touchPoints });
  }
}
