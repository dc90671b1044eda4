import { randomUUID } from "node:crypto";
import type { Api } from "@bandstand/client";
import type { DeckState } from "@bandstand/protocol";

export const IDLE_DECK: DeckState = {
  target: "studio",
  isReady: true,
  scenes: [{ id: "main", name: "Main" }],
  activeSceneId: "main",
  isMuted: false,
  isBuffering: false,
  recordingSince: null,
  fault: null,
};

export const BEAT = {
  type: "desktop.beat",
  sentAt: 0,
  deck: IDLE_DECK,
} as const;

export const pressOn = (linkId: string) =>
  ({
    type: "deck.press",
    linkId,
    pressId: randomUUID(),
    madeAt: 0,
    action: { kind: "clip" },
  }) as const;

export async function pairUp(desktop: { api: Api }, phone: { api: Api }) {
  const { code } = await desktop.api.createPairingCode();
  return (await phone.api.pairDesktop({ code })).id;
}
