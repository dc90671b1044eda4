import { sheet } from "../support/community";
import { expect, gather, test } from "../support/fixtures";
import { field, link, words } from "../support/planning";
import { button } from "../support/shell";

test("two people edit the note at once, and neither's words are lost @planning", async ({
  newUser,
  openAs,
}) => {
  const [ada, ben] = await Promise.all(["Ada", "Ben"].map(newUser));
  const { server } = await gather(ada, ben);
  const [hers, his] = await Promise.all(
    [ada, ben].map((user) => openAs(user, `/servers/${server.id}`)),
  );
  for (const page of [hers, his]) await link(page, "Notes").click();

  await test.step("a note is previewed, and its save appears for a reader", async () => {
    await expect(words(his, "Nothing written yet")).toBeVisible();
    await button(hers, "Edit").click();
    await field(hers, "Note").fill("# Packing\n- Boots");
    await hers.getByRole("tab", { name: "Preview" }).click();
    await expect(words(hers, /^Packing$/)).toBeVisible();
    await button(hers, "Save").click();
    await expect(words(his, /^Packing$/)).toBeVisible();
  });

  await test.step("an editor is warned of another's save, and sees the difference", async () => {
    for (const page of [hers, his]) await button(page, "Edit").click();
    await field(his, "Note").fill("# Packing\n- Boots\n- Map");
    await field(hers, "Note").fill("# Packing\n- Sandals");
    await button(hers, "Save").click();
    await expect(
      words(his, "Ada saved this note while you were editing"),
    ).toBeVisible();
    await button(his, "See changes").click();
    await expect(sheet(his)).toContainText(/- Boots\s*- Sandals/, {
      useInnerText: true,
    });
  });

  await test.step("the unsaved edit and its warning survive a restart, and the last save wins", async () => {
    await his.reload();
    await link(his, "Notes").click();
    await expect(field(his, "Note")).toHaveValue("# Packing\n- Boots\n- Map");
    await button(his, "Save anyway").click();
    await expect(words(hers, "Map")).toBeVisible();
    await expect(words(hers, "Sandals")).toBeHidden();
  });

  await test.step("the history restores what was replaced", async () => {
    await button(hers, "History").click();
    await hers.getByRole("button", { name: "Version 2" }).click();
    await button(hers, "Restore this version").click();
    for (const page of [hers, his])
      await expect(sheet(page).getByRole("document")).toContainText("Sandals");
    expect((await ada.api.getNote({ serverId: server.id })).version).toBe(4);
  });
});
