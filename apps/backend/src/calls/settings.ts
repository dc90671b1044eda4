import { z } from "zod";

function addresses(scheme: string) {
  return z
    .string()
    .transform((list) => list.split(",").map((address) => address.trim()))
    .pipe(
      z.array(
        z
          .string()
          .regex(
            new RegExp(`^${scheme}s?:[^/\\s]+$`),
            `Write each address like ${scheme}:relay.example.org:3478`,
          ),
      ),
    )
    .default([]);
}

export const callSettings = z
  .object({
    STUN_URLS: addresses("stun"),
    TURN_URLS: addresses("turn"),
    /** coturn's `static-auth-secret`. */
    TURN_SECRET: z.string().optional(),
    JANUS_URL: z.url({ protocol: /^wss?$/ }).optional(),
    /** Janus's `api_secret`. */
    JANUS_SECRET: z.string().optional(),
  })
  .refine(({ JANUS_URL, JANUS_SECRET }) => !JANUS_URL || JANUS_SECRET, {
    path: ["JANUS_SECRET"],
    error: "JANUS_URL needs it",
  })
  .refine(
    ({ TURN_URLS, TURN_SECRET }) => TURN_URLS.length === 0 || TURN_SECRET,
    {
      path: ["TURN_SECRET"],
      error: "TURN_URLS needs it",
    },
  );

type CallSettings = z.output<typeof callSettings>;

declare module "../settings" {
  interface Settings extends CallSettings {
    /** Empty on a host that has no relay. */
    TURN_URLS: string[];
  }
}
