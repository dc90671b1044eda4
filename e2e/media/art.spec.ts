import type { Locator } from "@playwright/test";
import { animation, transparentPng } from "../../apps/backend/test/samples";
import {
  composer,
  messageRow,
  openActions,
  pressSend,
  reactionChip,
} from "../support/chat";
import { expect, gather, test } from "../support/fixtures";
import { button, choose, openPicker, shownBytes } from "../support/media";

/** A browser cannot pause a picture, so a still one is a canvas with something on it. */
async function expectStill(holder: Locator) {
  const isDrawn = (canvas: HTMLCanvasElement) =>
    canvas
      .getContext("2d")
      .getImageData(0, 0, canvas.width, canvas.height)
      .data.some(Boolean);
  await expect(holder.locator("img")).toBeHidden();
  await expect
    .poll(() => holder.locator("canvas").evaluate(isDrawn))
    .toBe(true);
}

test("a server's emoji, stickers and GIFs are made by its owner and used by a member @media", async ({
  newUser,
  openAs,
}) => {
  const [ada, ben] = [await newUser("Ada"), await newUser("Ben")];
  const { server, path } = await gather(ada, ben);
  const settings = `/server-settings/${server.id}`;
  const owner = await openAs(ada, `${settings}/emoji`);
  const member = await openAs(ben, path);
  const picture = await transparentPng();

  await test.step("the owner adds one of each", async () => {
    await choose(button(owner, "Add emoji"), { "Trail (mix).png": picture });
    await button(owner, "Add").click();
    await expect(button(owner, "trail_mix")).toBeVisible();

    await owner.goto(`${settings}/stickers`);
    await button(owner, "New pack").click();
    await owner.getByLabel("Name").fill("Trail");
    await button(owner, "Create").click();
    await choose(button(owner, "Add sticker"), { "Boot.png": picture });
    await button(owner, "Add").click();
    await expect(button(owner, "Boot")).toBeVisible();

    await owner.goto(`${settings}/gifs`);
    await choose(button(owner, "Add GIF"), { "Beacon.gif": await animation() });
    await owner.getByLabel("Tags").fill("rescue flash");
    await button(owner, "Add").click();
    await expect(button(owner, "Beacon")).toBeVisible();
    await owner.goto(path);
  });

  await test.step("the emoji completes in text, and is a reaction", async () => {
    await composer(member).pressSequentially("Snack time :trail");
    await member.getByRole("option", { name: ":trail_mix:" }).click();
    await composer(member).pressSequentially(":tada:");
    await expect(composer(member)).toHaveValue("Snack time :trail_mix: :tada:");
    await pressSend(member);
    await shownBytes(messageRow(owner, /Snack time.*🎉/), ":trail_mix:");

    await (
      await openActions(owner, "Snack time")
    )
      .getByRole("button", { name: "Add reaction" })
      .click();
    await owner
      .getByRole("dialog")
      .getByRole("button", { name: "trail_mix" })
      .click();
    await expect(
      reactionChip(messageRow(member, "Snack time"), ":trail_mix:", 1),
    ).toBeVisible();
  });

  await test.step("a third pack fits the free plan, and a fourth does not", async () => {
    await openPicker(member, "Stickers");
    await button(member, "Packs").click();
    const packs = member.getByRole("dialog", { name: "Sticker packs" });
    await button(packs.getByRole("group", { name: "Trail" }), "Add").click();
    await expect(packs).toContainText("3 of the 3 packs");
    await button(
      packs.getByRole("group", { name: "Viola the cat" }),
      "Add",
    ).click();
    await expect(
      member.getByText("The free plan has room for 3 sticker packs"),
    ).toBeVisible();
    await member.keyboard.press("Escape");

    await button(member, "Boot").click();
    await shownBytes(button(owner, "Sticker: Boot"), "Boot");
  });

  await test.step("GIFs are there from the start, and are found by tag and by star", async () => {
    await openPicker(member, "GIFs");
    await button(member, "Add Hello to favourites").click();
    await member.getByRole("searchbox", { name: "Search GIFs" }).fill("Rescue");
    await expect(button(member, "Hello")).toBeHidden();
    await button(member, "Beacon").click();
    await shownBytes(button(owner, "GIF: Beacon"), "Beacon");

    await openPicker(member, "GIFs");
    await button(member, "Favourites").click();
    await expect(button(member, "Beacon")).toBeHidden();
    await button(member, "Hello").click();
    await shownBytes(button(owner, "GIF: Hello"), "Hello");
  });

  await test.step("asking for less motion stills what is playing at once, until it is allowed again", async () => {
    await openPicker(member, "GIFs");
    await member.emulateMedia({ reducedMotion: "reduce" });
    await expectStill(button(member, "Hello"));

    await owner.emulateMedia({ reducedMotion: "reduce" });
    await expectStill(button(owner, "GIF: Beacon"));
    await expect(button(owner, "GIF: Beacon")).toHaveText("GIF");
    await expectStill(button(owner, "Sticker: Boot"));
    await expectStill(
      reactionChip(messageRow(owner, "Snack time"), ":trail_mix:", 1),
    );

    await owner.emulateMedia({ reducedMotion: "no-preference" });
    await expect(button(owner, "GIF: Beacon").locator("img")).toBeVisible();
  });
});
