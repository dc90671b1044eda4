import { API_PREFIX, type RouteAnswer } from "@bandstand/protocol";
import type { App } from "../app";
import { refuse } from "../failures";
import type { RouteCall } from "../http/Router";
import { toInstant } from "../services/clock";
import { isPermitted } from "./access";
import { integrationsOf } from "./integrations";
import { takeReports } from "./items";
import { PROVIDERS } from "./providers";
import type { Delivery } from "./providers/provider";
import { asWorkAccount, ownWorkAccount } from "./Tool";

const HOOK_PATH = `${API_PREFIX}/work/hooks`;
const DELIVERIES = "work deliveries";
const REMEMBER_DELIVERY_MS = 7 * 24 * 60 * 60_000;

type Webhook = RouteAnswer<"getWorkWebhook">;

/** Derived from the installation's secret, so the database holds nothing to forge a delivery with. */
function secretFor({ secrets }: App, accountId: string): string {
  return secrets.sign("work webhook", accountId);
}

export async function describeWebhook(
  app: App,
  { userId, input, request }: RouteCall<"getWorkWebhook">,
): Promise<Webhook> {
  const { id } = await ownWorkAccount(app, userId, input.accountId);
  const origin =
    app.settings.PUBLIC_URL ?? `${request.protocol}://${request.host}`;
  const last = await app.services.state.get(DELIVERIES, id);
  return {
    url: `${origin}${HOOK_PATH}/${id}`,
    secret: secretFor(app, id),
    lastDelivery: last ? (JSON.parse(last) as Webhook["lastDelivery"]) : null,
  };
}

/** Unless told otherwise, GitHub sends its JSON as a field of a form. */
function payloadOf({ headers, body }: Delivery): unknown {
  const text = body.toString();
  const isForm = headers["content-type"]?.includes("x-www-form-urlencoded");
  try {
    return JSON.parse(
      isForm ? (new URLSearchParams(text).get("payload") ?? "") : text,
    );
  } catch {
    return refuse("invalid_request");
  }
}

async function receive(
  app: App,
  accountId: string,
  delivery: Delivery,
): Promise<void> {
  const account = asWorkAccount(
    await app.db
      .selectFrom("linkedAccounts")
      .selectAll()
      .where("id", "=", accountId)
      .executeTakeFirst(),
  );
  const provider = PROVIDERS[account.provider];
  const isSigned = provider.isSigned(delivery, secretFor(app, accountId));
  const last: Webhook["lastDelivery"] = { at: toInstant(app.now), isSigned };
  await app.services.state.set(
    DELIVERIES,
    accountId,
    JSON.stringify(last),
    REMEMBER_DELIVERY_MS,
  );
  if (!isSigned) refuse("work_bad_signature");
  // Revoking the token ends our access, though the tool goes on sending.
  if (account.status !== "ok") refuse("linked_account_expired");

  const event = provider.readEvent(payloadOf(delivery), account.address);
  if (!event) return;
  await app.write(async (tx) => {
    for (const integration of await integrationsOf(tx, accountId)) {
      if (
        integration.projectId === event.projectId &&
        (await isPermitted(tx, integration))
      )
        await takeReports(tx, integration, [event.report], "webhook");
    }
  });
}

export async function serveWebhooks(app: App): Promise<void> {
  await app.http.register((scope, _options, done) => {
    // A signature covers the bytes as they were sent, so nothing parses them first.
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser(
      "*",
      { parseAs: "buffer" },
      (_request, body, parsed) => parsed(null, body),
    );
    scope.post<{ Params: { accountId: string }; Body: Buffer | undefined }>(
      `${HOOK_PATH}/:accountId`,
      async ({ params, headers, body = Buffer.alloc(0) }, reply) => {
        await receive(app, params.accountId, { headers, body });
        return reply.code(204).send();
      },
    );
    done();
  });
}
