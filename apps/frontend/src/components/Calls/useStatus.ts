import { useSyncExternalStore } from "react";
import { formatDuration, useTranslation } from "../../i18n";
import type { CallSession } from "../../stores/calls/CallSession";
import type { Intent } from "../../ui";

const TICK_MS = 500;

const INTENTS = {
  connecting: "warning",
  ringing: "success",
  connected: "success",
  reconnecting: "danger",
} as const;

function tick(check: () => void): () => void {
  const timer = setInterval(check, TICK_MS);
  return () => clearInterval(timer);
}

/** For an observer: how the call stands, with its running time once it is connected. */
export function useStatus({ status, call }: CallSession): {
  text: string;
  intent: Intent;
} {
  const { t } = useTranslation("calls");
  const since = call ? Date.parse(call.answeredAt ?? call.startedAt) : Infinity;
  const time = useSyncExternalStore(tick, () =>
    formatDuration((Date.now() - since) / 1000),
  );
  return { text: t(`status.${status}`, { time }), intent: INTENTS[status] };
}
