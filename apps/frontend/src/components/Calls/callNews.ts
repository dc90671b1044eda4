import { t } from "../../i18n";
import type { Profile } from "../../stores/Profile";
import type { Tone } from "../../ui";

/** What a conversation's row says in place of its usual second line. */
export function callNewsOf(
  { calls }: Profile,
  roomId: string,
): { text: string; tone: Tone } | undefined {
  if (calls.in(roomId)) return { text: t("calls:goingOn"), tone: "success" };
  if (!calls.open.missedIn.has(roomId)) return undefined;
  return { text: t("calls:missed"), tone: "danger" };
}
