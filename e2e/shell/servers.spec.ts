import { uniqueLogin } from "@bandstand/dev-host";
import type { Page } from "@playwright/test";
import { expect, gather, test } from "../support/fixtures";
import {
  button,
  heading,
  introduce,
  isWide,
  makeAccount,
  railItem,
} from "../support/shell";

const channelRow = (page: Page, name: string) =>
  page
    .getByRole("navigation", { name: "Channels" })
    .getByText(name, { exact: true });

test(
  "a new server has #general, and its creator has the Owner role",
  { tag: "@check-02" },
  async ({ newUser, openAs }) => {
    const page = await openAs(await newUser("Maya"));
    await button(page, "Create server").click();
    await page.getByLabel("Server name").fill("H");
    await button(page, "Create").click();
    await expect(page.getByRole("alert")).toHaveText(/2 to 100 characters/);
    await page.getByLabel("Server name").fill("Hiking Crew");
    await button(page, "Create").click();

    await expect(railItem(page, "Hiking Crew")).toHaveAttribute(
      "aria-current",
      "true",
    );
    await channelRow(page, "general").click();
    await expect(page).toHaveTitle("#general · Hiking Crew · Bandstand");
    if (!isWide(page)) await button(page, "Members").click();
    const members = page.getByRole("complementary");
    await expect(members).toContainText(/Maya\s*Owner/);
    await expect(members.getByLabel("Owns this server")).toBeVisible();
  },
);

test(
  "an invite is previewed, survives sign-up, and is then used up",
  { tag: "@chat" },
  async ({ newUser, newDevice, openAs }) => {
    const maya = await newUser("Maya");
    const { server } = await gather(maya);
    const owner = await openAs(maya, `/servers/${server.id}`);
    await button(owner, "Invite people").click();
    await expect(
      owner.getByText("Expires in 7 days · Not used yet"),
    ).toBeVisible();
    await owner.getByRole("button", { name: "New invite" }).click();
    await button(owner, "Never").click();
    await button(owner, "1 person").click();
    await button(owner, "Create invite").click();
    await expect(owner.getByText("Never expires · 1 use left")).toBeVisible();
    await expect(owner.getByLabel("QR code of the invite link")).toBeVisible();
    const link = await owner.getByText("/invite/").innerText();

    const guest = await newDevice();
    await guest.goto(link);
    await expect(guest.getByText("Maya invited you to join")).toBeVisible();
    await expect(heading(guest, "Hiking Crew")).toBeVisible();
    await button(guest, "Create an account").click();
    const login = uniqueLogin("Omar");
    await makeAccount(guest, login);
    await expect(heading(guest, "Introduce yourself")).toBeVisible();
    await guest.reload();
    await introduce(guest, login);
    await button(guest, "Join as Omar").click();
    await expect(channelRow(guest, "general")).toBeVisible();

    await button(owner, "Close").click();
    await channelRow(owner, "general").click();
    if (!isWide(owner)) await button(owner, "Members").click();
    const members = owner.getByRole("complementary");
    await expect(members).toContainText("Online · 2");
    await guest.close();
    await expect(members).toContainText("Offline · 1");

    const latecomer = await newDevice();
    await latecomer.goto(link);
    await expect(latecomer.getByRole("alert")).toHaveText(
      "That invite has been used up.",
    );
  },
);

test(
  "expired and revoked invites are refused, and a typed code joins",
  { tag: "@chat" },
  async ({ newUser, openAs, host }) => {
    const maya = await newUser("Maya");
    const serverId = (await gather(maya)).server.id;
    const expired = await maya.api.createInvite({ serverId, expiresInSec: 1 });
    const revoked = await maya.api.createInvite({ serverId });
    const working = await maya.api.createInvite({ serverId, maxUses: 5 });

    const owner = await openAs(maya, `/servers/${serverId}`);
    await button(owner, "Invite people").click();
    await expect(owner.getByText(`/invite/${revoked.code}`)).toBeVisible();
    await button(owner, "Active invites").click();
    await button(owner, `Revoke ${revoked.code}`).click();
    await button(owner, "Revoke").click();
    await expect(button(owner, `Revoke ${revoked.code}`)).toBeHidden();
    await button(owner, "Back").click();
    await expect(owner.getByText("You revoked this invite")).toBeVisible();

    const guest = await openAs(await newUser("Omar"));
    await button(guest, "Join with an invite").click();
    const enter = async (text: string) => {
      await guest.getByLabel("Invite link or code").fill(text);
      await button(guest, "Continue").click();
    };
    await enter(`${host.url}/invite/${revoked.code}`);
    await expect(guest.getByRole("alert")).toHaveText(/was revoked/);
    await expect
      .poll(() =>
        maya.api
          .previewInvite({ code: expired.code })
          .catch(({ code }) => code),
      )
      .toBe("invite_expired");
    await enter(expired.code);
    await expect(guest.getByRole("alert")).toHaveText(
      "That invite has expired.",
    );
    await enter(` ${working.code.toUpperCase()} `);
    await button(guest, "Join as Omar").click();
    await expect(channelRow(guest, "general")).toBeVisible();
  },
);
