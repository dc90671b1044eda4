import { ScriptedUser, startProvider, uniqueLogin } from "@bandstand/dev-host";
import { expect, test } from "vitest";
import { readSettings } from "../../src";
import { expectRefusal, startHost } from "../helpers";
import { forThisTest, publicAddress } from "./helpers";

/** Plays a browser through the provider's login, up to where it is sent back into the app. */
async function browse(url: string, name: string) {
  const cookies = new Map<string, string>();
  while (!url.includes("from-provider")) {
    const response = await fetch(url, {
      redirect: "manual",
      headers: { cookie: [...cookies.values()].join("; ") },
      ...(url.includes("/interaction/") && {
        method: "POST",
        body: new URLSearchParams({ name }),
      }),
    });
    for (const cookie of response.headers.getSetCookie())
      cookies.set(cookie.split("=")[0], cookie.split(";")[0]);
    expect([302, 303]).toContain(response.status);
    url = new URL(response.headers.get("location"), url).href;
  }
  return new URL(url);
}

async function startWithProvider(settings = {}) {
  const { port, PUBLIC_URL } = await publicAddress();
  const provider = await forThisTest(startProvider(PUBLIC_URL));
  const host = await startHost({
    port,
    settings: { ...provider.settings, LOG_LEVEL: "error", ...settings },
  });
  async function tokenOf(name: string, afresh = false) {
    const { url, verifier } = await host.stranger.beginProviderSignIn({
      returnTo: "phone",
      afresh,
    });
    const back = await browse(url, name);
    expect(back.protocol).toBe("bandstand:");
    return { providerToken: `${back.searchParams.get("ticket")}.${verifier}` };
  }
  return { host, tokenOf };
}

test("a provider's subject is one account, and never an account with that email", async () => {
  const { host, tokenOf } = await startWithProvider();
  const { register, login } = host.stranger;
  const ada = await host.person("Ada");
  const subject = ada.login.email;

  await expectRefusal(login(await tokenOf(subject)), "sign_in_unknown");
  const { userId } = await register(await tokenOf(subject));
  expect(userId).not.toBe(ada.id);
  expect(await login(await tokenOf(subject))).toMatchObject({ userId });
  expect(await register(await tokenOf(subject))).toMatchObject({ userId });
});

test("a ticket works once, and only with its verifier", async () => {
  const { host, tokenOf } = await startWithProvider();
  const { register } = host.stranger;
  const token = await tokenOf("maya");
  const [ticket] = token.providerToken.split(".");

  await expectRefusal(
    register({ providerToken: ticket }),
    "sign_in_unfinished",
  );
  await register(token);
  await expectRefusal(register(token), "sign_in_unfinished");
  const stray = await browse(
    `${host.url}/api/auth/provider/callback?state=pc.stale&code=old`,
    "",
  );
  expect(stray.href).toBe(`${host.url}/from-provider`);
});

test("deleting a provider's account takes a fresh sign-in as the same person", async () => {
  const { host, tokenOf } = await startWithProvider();
  const session = await host.stranger.register(await tokenOf("maya"));
  const { api } = new ScriptedUser(host.url, uniqueLogin("Maya"), session);
  await api.updateAccount({ username: "maya" });

  await expectRefusal(
    api.deleteAccount({ password: "anything" }),
    "password_wrong",
  );
  await expectRefusal(
    api.deleteAccount(await tokenOf("maya")),
    "sign_in_unfinished",
  );
  await expectRefusal(
    api.deleteAccount(await tokenOf("noor", true)),
    "sign_in_mismatch",
  );
  await api.deleteAccount(await tokenOf("maya", true));
  await expectRefusal(
    host.stranger.login(await tokenOf("maya")),
    "account_deleted",
  );
});

test("the provider is no way round an invite-only host", async () => {
  const { host, tokenOf } = await startWithProvider({ SIGN_UP: "invite" });
  await expectRefusal(
    host.stranger.register(await tokenOf("maya")),
    "invite_needed",
  );
});

test("a provider that is missing, half set up or not answering is named as such", async () => {
  const begin = ({ stranger }) =>
    stranger.beginProviderSignIn({ returnTo: "pc" });
  await expectRefusal(begin(await startHost()), "sign_in_provider_missing");
  expect(() =>
    readSettings({ OIDC_ISSUER: "https://id.example.test" }),
  ).toThrow("OIDC_CLIENT_ID");

  const { url: OIDC_ISSUER } = await startHost();
  const { host } = await startWithProvider({ OIDC_ISSUER });
  await expectRefusal(begin(host), "sign_in_provider_down");
});
