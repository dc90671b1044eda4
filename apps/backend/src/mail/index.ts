import { createTransport } from "nodemailer";
import { z } from "zod";
import type { App, Feature } from "../app";
import { fill, wordsFor, type Words } from "../words";

const SMTP_WITHIN_MS = 20_000;

const mailSettings = z
  .object({
    SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
    MAIL_FROM: z.string().optional(),
    PUBLIC_URL: z.string().optional(),
  })
  // A link built from a request's Host header could lead to anyone's site.
  .refine((set) => !set.SMTP_URL || (set.MAIL_FROM && set.PUBLIC_URL), {
    path: ["SMTP_URL"],
    error: "Mail also needs MAIL_FROM and PUBLIC_URL",
  })
  .transform(({ SMTP_URL, MAIL_FROM }) => ({ SMTP_URL, MAIL_FROM }));

interface Mailer {
  send: (to: string, subject: string, text: string) => Promise<unknown>;
}

declare module "../settings" {
  interface Settings {
    SMTP_URL?: string;
    MAIL_FROM?: string;
  }
}

declare module "../services" {
  interface Services {
    mailer?: Mailer;
  }
}

/** Sends in the background, if the host has mail and the reader an address. */
export function sendMail(
  app: App,
  { email, locale }: { email: string | null; locale: string },
  letter: keyof Words["mail"],
  values: Record<string, string> = {},
): void {
  const { mailer } = app.services;
  if (!mailer || !email) return;
  const { subject, text } = wordsFor(locale).mail[letter];
  const host = app.settings.PUBLIC_URL ?? "";
  app.background(mailer.send(email, subject, fill(text, { ...values, host })));
}

export const mail: Feature = {
  settings: mailSettings,
  services: {
    mailer({ SMTP_URL: url, MAIL_FROM: from }) {
      if (!url) return undefined;
      const smtp = new URL(url);
      smtp.searchParams.set("connectionTimeout", String(SMTP_WITHIN_MS));
      smtp.searchParams.set("socketTimeout", String(SMTP_WITHIN_MS));
      const transport = createTransport(smtp.href);
      return {
        // As an object, an address with a comma in it is still one address.
        send: (address, subject, text) =>
          transport.sendMail({
            from,
            to: { name: "", address },
            subject,
            text,
          }),
      };
    },
  },
  register({ log, services }) {
    if (!services.mailer)
      log.info(
        "No SMTP_URL: reset passwords with `npm run admin -- reset-link`",
      );
  },
};
