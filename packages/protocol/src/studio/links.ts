import { z } from "zod";
import { orElse } from "../errors";
import type { Rate } from "../limits";
import { noAnswer, noInput, route } from "../route";
import { tidyCode } from "../text";
import { id, instant } from "../values";

export const PAIRING_CODE_DIGITS = 6;
export const PAIRING_CODE_LIFE_MS = 5 * 60_000;
/** A pairing QR code holds this, then the digits. */
export const PAIRING_QR_PREFIX = "bandstand:pair:";

export const PAIRING_RATES = {
  newCodes: { count: 10, periodMs: 60_000, burst: 10 },
  wrongCodes: { count: 5, periodMs: 60_000, burst: 5 },
} as const satisfies Record<string, Rate>;

export const pairingForm = z.object({
  code: z
    .string()
    .max(200, orElse("pairing_code_format"))
    .overwrite((text) => tidyCode(text).replace(PAIRING_QR_PREFIX, ""))
    .regex(
      new RegExp(`^\\d{${PAIRING_CODE_DIGITS}}$`),
      orElse("pairing_code_format"),
    ),
});

const linkTransportSchema = z.enum(["wifi", "usb"]);
export type LinkTransport = z.infer<typeof linkTransportSchema>;

export const desktopLinkSchema = z.object({
  id,
  /** The device at the other end. */
  deviceName: z.string(),
  /** What the phone's camera was last set to use. */
  transport: linkTransportSchema,
  /** `connected` and `lost` apply while the phone has its deck or camera open. */
  state: z.enum(["unpaired", "paired", "connected", "lost"]),
  createdAt: instant,
});
export type DesktopLink = z.infer<typeof desktopLinkSchema>;

export const desktopLinkRoutes = {
  createPairingCode: route({
    method: "POST",
    path: "/pairing-codes",
    summary: "A code that pairs one phone with this desktop; it ends the last",
    input: noInput,
    answer: z.object({ code: z.string(), expiresAt: instant }),
  }),
  pairDesktop: route({
    method: "POST",
    path: "/desktop-links",
    summary: "Pair this phone with the desktop that shows the code",
    input: pairingForm,
    answer: desktopLinkSchema,
  }),
  listDesktopLinks: route({
    method: "GET",
    path: "/desktop-links",
    summary: "The desktops and phones paired with this device, newest first",
    input: noInput,
    answer: z.object({
      desktops: z.array(desktopLinkSchema),
      phones: z.array(desktopLinkSchema),
    }),
  }),
  updateDesktopLink: route({
    method: "PATCH",
    path: "/desktop-links/:linkId",
    summary: "Remember whether the camera uses Wi-Fi or USB",
    input: z.object({ linkId: id, transport: linkTransportSchema }),
    answer: noAnswer,
  }),
  unpairDesktop: route({
    method: "DELETE",
    path: "/desktop-links/:linkId",
    summary: "End a pairing, from either end",
    input: z.object({ linkId: id }),
    answer: noAnswer,
  }),
};

export const desktopLinkEvents = [
  /** To both ends. */
  z.object({ type: z.literal("desktop.paired"), linkId: id }),
  z.object({ type: z.literal("desktop.unpaired"), linkId: id }),
] as const;
