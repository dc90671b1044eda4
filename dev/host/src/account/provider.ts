import { generateKeyPairSync, randomUUID } from "node:crypto";
import { createServer } from "node:http";
import { text } from "node:stream/consumers";
import { listenOnLoopback, type Listening } from "./listen";

const LIFE_SEC = 3600;

// The library's own page loads its fonts from another host.
const LOGIN_PAGE = `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width">
<title>Demo ID</title>
<body style="font: 16px/2.5 system-ui; max-width: 22rem; margin: 15vh auto">
<h1>Demo ID</h1>
<p>A stand-in provider. Be anyone you like.</p>
<form method="post">
  <label>Name <input name="name" required autofocus></label>
  <button>Continue</button>
</form>`;

/** A real OpenID Connect provider on loopback, which takes anyone at their word. */
export async function startProvider(
  publicUrl: string,
  port?: number,
): Promise<Listening & { settings: Record<string, string> }> {
  const { default: Provider } = await import("oidc-provider");
  const server = createServer();
  const listening = await listenOnLoopback(server, port);
  const client = { client_id: "bandstand", client_secret: randomUUID() };
  const { privateKey } = generateKeyPairSync("rsa", { modulusLength: 2048 });
  const provider = new Provider(listening.url, {
    clients: [
      { ...client, redirect_uris: [`${publicUrl}/api/auth/provider/callback`] },
    ],
    jwks: { keys: [privateKey.export({ format: "jwk" })] },
    cookies: { keys: [randomUUID()], long: { sameSite: "lax" } },
    features: { devInteractions: { enabled: false } },
    findAccount: (_, accountId) => ({
      accountId,
      claims: () => ({ sub: accountId }),
    }),
    ttl: Object.fromEntries(
      ["AccessToken", "Grant", "IdToken", "Interaction", "Session"].map(
        (kind) => [kind, LIFE_SEC],
      ),
    ),
  });

  provider.use(async (context, next) => {
    if (!context.path.startsWith("/interaction/")) {
      await next();
      return;
    }
    if (context.method === "GET") {
      context.body = LOGIN_PAGE;
      return;
    }
    const { req, res } = context;
    const accountId = new URLSearchParams(await text(req)).get("name") ?? "";
    const grant = new provider.Grant({ accountId, clientId: client.client_id });
    grant.addOIDCScope("openid");
    const result = {
      login: { accountId },
      consent: { grantId: await grant.save() },
    };
    context.redirect(await provider.interactionResult(req, res, result));
  });
  const serve = provider.callback();
  server.on("request", (request, response) => void serve(request, response));

  const settings = {
    PUBLIC_URL: publicUrl,
    OIDC_ISSUER: listening.url,
    OIDC_CLIENT_ID: client.client_id,
    OIDC_CLIENT_SECRET: client.client_secret,
    OIDC_NAME: "Demo ID",
  };
  return { ...listening, settings };
}
