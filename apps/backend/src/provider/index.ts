import type { Rate } from "@bandstand/protocol";
import { z } from "zod";
import type { Feature } from "../app";
import { OpenId, PROVIDER_CALLBACK_PATH } from "./OpenId";

const BEGINNINGS: Rate = { count: 30, periodMs: 60_000, burst: 30 };
const SAFE_ISSUER =
  /^(?:https:|http:\/\/(?:localhost|127\.0\.0\.1)(?::\d+)?(?:\/|$))/;

const providerSettings = z.object({
  OIDC_ISSUER: z.url().regex(SAFE_ISSUER, "Use https").optional(),
  OIDC_CLIENT_ID: z.string().optional(),
  OIDC_CLIENT_SECRET: z.string().optional(),
  /** What the button calls it. */
  OIDC_NAME: z.string().default("SSO"),
});
type ProviderSettings = z.output<typeof providerSettings>;

declare module "../settings" {
  interface Settings extends ProviderSettings {
    OIDC_NAME: string;
  }
}

export const provider: Feature = {
  settings: z
    .looseObject({})
    .refine(
      (set) => !set.OIDC_ISSUER || (set.OIDC_CLIENT_ID && set.PUBLIC_URL),
      {
        path: ["OIDC_ISSUER"],
        error: "A provider also needs OIDC_CLIENT_ID and PUBLIC_URL",
      },
    )
    .pipe(providerSettings),
  register(app) {
    const openId = new OpenId(app);
    app.route("beginProviderSignIn", async ({ input, request }) => {
      await app.limit(`provider-trips:${request.ip}`, BEGINNINGS);
      return openId.begin(input);
    });
    if (!app.settings.OIDC_ISSUER) return;
    app.http.get(PROVIDER_CALLBACK_PATH, async ({ url }, reply) =>
      reply
        .header("cache-control", "no-store")
        .redirect(await openId.finish(url)),
    );
  },
};
