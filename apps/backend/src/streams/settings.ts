import { z } from "zod";

const port = z.coerce.number<string>().int().min(1024).max(65_535);

export const streamSettings = z
  .object({
    MAX_STREAMS: z.coerce.number().int().min(0).default(2),
    STREAM_PUBLIC_IP: z.ipv4().optional(),
    STREAM_PORTS: z
      .string()
      .transform((range) => range.split("-"))
      .pipe(z.tuple([port, port], "Write it like 50000-50100"))
      .transform(([min, max]) => ({ min, max }))
      .refine(({ min, max }) => min < max, "Put the lower port first")
      .optional(),
    TWITCH_CLIENT_ID: z.string().optional(),
    TWITCH_CLIENT_SECRET: z.string().optional(),
    YOUTUBE_CLIENT_ID: z.string().optional(),
    YOUTUBE_CLIENT_SECRET: z.string().optional(),
    YOUTUBE_DAILY_QUOTA: z.coerce.number().int().positive().default(10_000),
  })
  .superRefine((settings, context) => {
    for (const platform of ["TWITCH", "YOUTUBE"] as const) {
      const id = `${platform}_CLIENT_ID` as const;
      const secret = `${platform}_CLIENT_SECRET` as const;
      if (!settings[id] === !settings[secret]) continue;
      const message = `Set it together with ${id}`;
      context.addIssue({ code: "custom", path: [secret], message });
    }
  });

type StreamSettings = z.output<typeof streamSettings>;

declare module "../settings" {
  interface Settings extends StreamSettings {
    /** On each node, since it is that machine's processors that encode them. */
    MAX_STREAMS: number;
  }
}
