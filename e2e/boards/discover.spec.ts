import { expect, test } from "../support/fixtures";
import { button, railItem } from "../support/shell";

test(
  "someone finds a public server in Discover and joins it",
  { tag: "@community" },
  async ({ newUser, openAs }) => {
    const [ada, ben] = [await newUser("Ada"), await newUser("Ben")];
    // Other tests' servers share the host.
    const mark = ada.login.username;
    async function list(name: string, category: string) {
      const { id } = await ada.api.createServer({ name, isPublic: true });
      await ada.api.updateServer({ serverId: id, category, description: mark });
      return id;
    }
    const serverId = await list("Café Étoile", "food");
    for (let n = 0; n < 30; n++) await list(`Band ${n}`, "music");

    const page = await openAs(ben, "/discover");
    const search = page.getByRole("searchbox", {
      name: "Search public servers",
    });
    const cafe = page.getByRole("article", { name: "Café Étoile" });

    await search.fill(mark);
    await expect(page.getByRole("article", { name: "Band 29" })).toBeVisible();
    await expect(async () => {
      await page.mouse.move(page.viewportSize().width - 100, 600);
      await page.mouse.wheel(0, 3000);
      await expect(cafe).toBeInViewport({ timeout: 300 });
    }, "the oldest server is on the second page").toPass();

    await search.fill(`CAFE etoile ${mark}`);
    await expect(page.getByRole("article")).toHaveCount(1);
    await expect(cafe).toContainText(/1 online.*1 member/);
    await button(page, "Music").click();
    await expect(page.getByText("No servers match")).toBeVisible();
    await button(page, "Food and drink").click();
    await expect(cafe).toBeVisible();

    await page.context().setOffline(true);
    await expect(
      page.getByRole("heading", { name: "You're offline" }),
    ).toBeVisible();
    await page.context().setOffline(false);

    await button(page, "Join Café Étoile").click();
    await expect(page).toHaveURL(new RegExp(serverId));
    await expect(railItem(page, "Café Étoile")).toBeVisible();
    await ada.hears("member.update", ({ member }) => member.userId === ben.id);
  },
);
