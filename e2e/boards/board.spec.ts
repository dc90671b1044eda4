import { PERMISSIONS } from "@bandstand/protocol";
import type { Page } from "@playwright/test";
import { randomUUID } from "node:crypto";
import { expect, gather, test } from "../support/fixtures";
import { button, heading, isWide, swipe } from "../support/shell";
import { Hand } from "./Hand";

const column = (page: Page, name: string) =>
  page.getByRole("group", { name, exact: true });
const cardsIn = (page: Page, name: string) =>
  column(page, name).getByRole("listitem");
const card = (page: Page, title: string) =>
  page
    .getByRole("listitem")
    .filter({ has: page.getByText(title, { exact: true }) });

/** Rows are recycled, so their order on screen is not their order in the page. */
async function expectCards(pages: Page[], name: string, titles: string[]) {
  for (const page of pages) {
    const shown = () =>
      cardsIn(page, name).evaluateAll((rows: HTMLElement[]) =>
        rows
          .sort(
            (a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y,
          )
          .map((row) => row.innerText.split("\n")[0]),
      );
    await expect.poll(shown).toEqual(titles);
  }
}

async function choose(page: Page, name: string) {
  await page.getByRole("menuitem", { name }).click();
  await expect(page.getByRole("menu")).toBeHidden();
}

async function makeBoard(owner, ...members) {
  const { server } = await gather(owner, ...members);
  const { id } = await owner.api.createChannel({
    serverId: server.id,
    type: "board",
    name: "plans",
  });
  return { server, channelId: id, path: `/servers/${server.id}/${id}` };
}

test(
  "two people plan on a board, by dragging and by menu",
  { tag: "@community" },
  async ({ newUser, openAs }) => {
    const [ada, ben] = [await newUser("Ada"), await newUser("Ben")];
    const { server, channelId, path } = await makeBoard(ada, ben);
    const both = await Promise.all([openAs(ada, path), openAs(ben, path)]);
    const [hers, his] = both;
    const hand = await Hand.on(his);

    await test.step("set it up", async () => {
      await button(hers, "Start with three columns").click();
      await expect(column(his, "Done")).toBeAttached();
      await column(hers, "To do")
        .getByRole("button", { name: "Add card" })
        .click();
      await button(hers, "Add").click();
      await expect(hers.getByText("A title has 1 to 100")).toBeVisible();
      await hers.getByLabel("Title").fill("Book the hut");
      await hers.getByLabel("Description").fill("Six bunks");
      await button(hers, "Assignee: Nobody").click();
      await hers.getByRole("radio", { name: "Ben" }).click();
      await button(hers, "Add").click();
      await expect(card(his, "Book the hut")).toContainText(/Six bunks.*Ben/);

      const { columns } = await ada.api.getBoard({ channelId });
      for (const title of ["Maps", "Stove"]) {
        await ada.api.addCard({
          channelId,
          id: randomUUID(),
          column: columns[0].id,
          title,
        });
      }
      await expectCards(both, "To do", ["Book the hut", "Maps", "Stove"]);
    });

    await test.step("drag within a column", async () => {
      await hand.pickUp(card(his, "Stove"));
      await hand.moveTo({
        y: (await card(his, "Book the hut").boundingBox()).y + 5,
      });
      await hand.letGo();
      await expectCards(both, "To do", ["Stove", "Book the hut", "Maps"]);
      await expect(his.getByRole("dialog")).toBeHidden();
    });

    await test.step("drag to the far edge while the other uses the menu", async () => {
      await hand.pickUp(card(his, "Book the hut"));
      await button(hers, "Options for Maps").click();
      await choose(hers, "Move to “Done”");
      await expectCards([his], "Done", ["Maps"]);

      await hand.moveTo({ x: his.viewportSize().width - 4, y: 400 });
      await expect(button(his, "Add column")).toBeInViewport();
      await hand.letGo();
      await expectCards(both, "Done", ["Maps", "Book the hut"]);
      await expectCards(both, "To do", ["Stove"]);
      await expect(heading(his, "plans")).toBeInViewport({ ratio: 1 });
    });

    await test.step("edit a card, and the columns", async () => {
      await card(his, "Maps").click();
      await his.getByLabel("Title").fill("Print maps");
      await button(his, "Save").click();
      await expectCards(both, "Done", ["Print maps", "Book the hut"]);
      await expect(his.getByRole("dialog")).toBeHidden();

      await hand.pickUp(column(his, "Done"));
      await hand.moveTo({ x: 4 });
      await expect(heading(his, "To do")).toBeInViewport({ ratio: 1 });
      await hand.letGo();
      await button(his, "Options for the column Doing").click();
      await choose(his, "Rename column");
      await his.getByLabel("Name", { exact: true }).fill("Under way");
      await button(his, "Save").click();
      await expect(hers.getByRole("group").getByRole("heading")).toHaveText([
        "Done",
        "To do",
        "Under way",
      ]);

      await button(hers, "Options for the column To do").click();
      await choose(hers, "Delete column");
      await button(hers, "Delete").click();
      await expectCards(both, "Done", ["Print maps", "Book the hut", "Stove"]);
    });

    await test.step("only read it, without the permission or a network", async () => {
      const roleId = server.roles.find(({ kind }) => kind === "everyone").id;
      await ada.api.setOverrides({
        channelId,
        overrides: [{ roleId, allow: 0, deny: PERMISSIONS.send }],
      });
      await expect(his.getByText("You can read this board")).toBeVisible();
      await hers.context().setOffline(true);
      for (const page of both) {
        await expect(button(page, "Add card")).toHaveCount(0);
        await card(page, "Book the hut").click();
        await expect(page.getByRole("dialog")).toContainText("Six bunks");
        await expect(page.getByRole("dialog").getByRole("textbox")).toHaveCount(
          0,
        );
      }
    });
  },
);

test(
  "a long column draws few cards, and scrolls under a carried one",
  { tag: "@community" },
  async ({ newUser, openAs }) => {
    const [ada, ben] = [await newUser("Ada"), await newUser("Ben")];
    const { channelId, path } = await makeBoard(ada, ben);
    const id = randomUUID();
    await ada.api.addColumn({ channelId, id, name: "Ideas" });
    for (let n = 0; n < 150; n++) {
      await ada.api.addCard({
        channelId,
        id: randomUUID(),
        column: id,
        title: `Idea ${n}`,
      });
    }
    const page = await openAs(ben, path);
    const hand = await Hand.on(page);

    await hand.pickUp(card(page, "Idea 0"));
    await hand.moveTo({ y: page.viewportSize().height - 30 });
    await expect(card(page, "Idea 0")).not.toBeAttached();
    await hand.letGo();
    const { change } = await ada.hears(
      "board.update",
      (update) => update.change.kind === "cardMoved",
    );
    expect(change.position).toBeGreaterThan(10);
    expect(await cardsIn(page, "Ideas").count()).toBeLessThan(60);

    await card(page, "Idea 0").scrollIntoViewIfNeeded();
    if (isWide(page)) {
      await card(page, "Idea 0").click({ button: "right" });
    } else {
      await hand.pickUp(card(page, "Idea 0"));
      await hand.letGo();
    }
    await choose(page, "Move up");
    await ada.hears(
      "board.update",
      (update) =>
        update.change.kind === "cardMoved" &&
        update.change.position === change.position - 1,
    );

    if (isWide(page)) await page.mouse.wheel(0, -400);
    else await swipe(page, 0, 400);
    await expect(card(page, "Idea 0")).not.toBeInViewport();
  },
);

test(
  "a quick flick of the mouse moves a card",
  { tag: ["@community", "@pc-only"] },
  async ({ newUser, openAs }) => {
    const ada = await newUser("Ada");
    const { channelId, path } = await makeBoard(ada);
    const [first, second] = [randomUUID(), randomUUID()];
    await ada.api.addColumn({ channelId, id: first, name: "To do" });
    await ada.api.addColumn({ channelId, id: second, name: "Done" });
    await ada.api.addCard({
      channelId,
      id: randomUUID(),
      column: first,
      title: "Maps",
    });
    const page = await openAs(ada, path);

    await card(page, "Maps").hover();
    const { x, y } = await column(page, "Done").boundingBox();
    await page.mouse.down();
    await page.mouse.move(x + 140, y + 80, { steps: 4 });
    await page.mouse.up();
    await expectCards([page], "Done", ["Maps"]);
    await expect(page.getByRole("dialog")).toBeHidden();
  },
);
