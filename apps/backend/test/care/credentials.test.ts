import { ScriptedUser, startMailbox, uniqueLogin } from "@bandstand/dev-host";
import { inviteLink } from "@bandstand/protocol";
import { expect, test } from "vitest";
import { issueCode } from "../../src/accounts/codes";
import { expectRefusal, HOUR_MS, ManualClock, startHost } from "../helpers";
import { forThisTest } from "./helpers";

const newPassword = "a whole new tune";
const PUBLIC_URL = "https://chat.example.test";

async function startWithMail() {
  const { letters, settings } = await forThisTest(startMailbox());
  const clock = new ManualClock();
  const host = await startHost({
    clock,
    settings: { ...settings, PUBLIC_URL },
  });
  const ada = await host.person("Ada");

  async function resetToken() {
    const links = () =>
      letters.flatMap(({ text }) => /\S+token=\S+/.exec(text) ?? []);
    const before = links().length;
    await host.stranger.requestPasswordReset({
      email: ` ${ada.login.email.toUpperCase()}`,
    });
    await expect.poll(links).toHaveLength(before + 1);
    const link = new URL(links().at(-1));
    expect(link.origin).toBe(PUBLIC_URL);
    return link.searchParams.get("token");
  }
  const reset = (token) => host.stranger.resetPassword({ token, newPassword });
  return { host, clock, ada, letters, resetToken, reset };
}

test("a mailed link sets a password once, and signs every device out", async () => {
  const { host, ada, resetToken, reset } = await startWithMail();
  const earlier = await resetToken();
  const token = await resetToken();

  await reset(token);

  await expectRefusal(ada.api.getAccount(), "unauthorized");
  await expectRefusal(host.stranger.login(ada.login), "wrong_credentials");
  await host.stranger.login({ ...ada.login, password: newPassword });
  for (const spent of [token, earlier])
    await expectRefusal(reset(spent), "reset_link_invalid");
});

test("a reset link ends after an hour, or when the address changes", async () => {
  const { clock, ada, resetToken, reset } = await startWithMail();
  const old = await resetToken();
  ada.disconnect();
  clock.advance(HOUR_MS);
  await expectRefusal(reset(old), "reset_link_invalid");

  const token = await resetToken();
  await ada.api.changeEmail({ ...ada.login, email: "new@example.test" });
  await expectRefusal(reset(token), "reset_link_invalid");
});

test("asking for a reset is answered alike for an address with no account", async () => {
  const { host, ada, letters, resetToken } = await startWithMail();
  const email = "nobody@example.test";
  await expect(
    host.stranger.requestPasswordReset({ email }),
  ).resolves.toBeUndefined();
  await resetToken();
  expect(letters.map(({ to }) => to)).toEqual([ada.login.email]);

  const { stranger } = await startHost();
  await expectRefusal(
    stranger.requestPasswordReset({ email }),
    "mail_not_set_up",
  );
});

test("changing the password needs the old one, and signs out the other devices", async () => {
  const { host, ada, letters } = await startWithMail();
  const laptop = await host.anotherDevice(ada);
  await expectRefusal(
    ada.api.changePassword({ password: "a guess", newPassword }),
    "password_wrong",
    {
      field: "password",
    },
  );

  await ada.api.changePassword({ ...ada.login, newPassword });

  await expectRefusal(laptop.api.getAccount(), "unauthorized");
  await ada.request({ type: "ping" });
  await host.stranger.login({ ...ada.login, password: newPassword });
  await expect
    .poll(() => letters[0]?.subject)
    .toContain("password was changed");
});

test("a new address signs in, and the old one is told", async () => {
  const { host, ada, letters } = await startWithMail();
  const ben = await host.person("Ben");
  const { password } = ada.login;
  await expectRefusal(
    ada.api.changeEmail({ email: ben.login.email, password }),
    "email_taken",
  );

  await ada.api.changeEmail({ email: "New@Example.test", password });

  expect((await ada.hears("account.update")).account.email).toBe(
    "new@example.test",
  );
  await host.stranger.login({ email: "new@example.test", password });
  await expect
    .poll(() => letters)
    .toMatchObject([
      {
        to: ada.login.email,
        text: expect.stringContaining("new@example.test"),
      },
    ]);
});

test("an invite-only host takes the operator's code once, and a server's invite as often as it allows", async () => {
  const host = await startHost({ settings: { SIGN_UP: "invite" } });
  const register = (invite?: string) =>
    host.stranger.register({ ...uniqueLogin("Guest"), invite });
  await expectRefusal(register(), "invite_needed", { field: "invite" });
  await expectRefusal(register("letmein"), "code_unknown", { field: "invite" });

  const code = await host.app.write((tx) => issueCode(tx, "signUp"));
  const { api } = new ScriptedUser(
    host.url,
    uniqueLogin("Ada"),
    await register(code),
  );
  await expectRefusal(register(code), "code_used");

  await api.updateAccount({ username: "ada" });
  const server = await api.createServer({
    name: "Hiking Crew",
    isPublic: false,
  });
  const invite = await api.createInvite({ serverId: server.id, maxUses: 1 });
  await register(inviteLink(host.url, invite.code));
  await expectRefusal(register(invite.code), "invite_used_up");
  expect(await host.db.selectFrom("users").select("id").execute()).toHaveLength(
    2,
  );
});
