import type { NoteVersion } from "@bandstand/protocol";
import { t } from "../../i18n";
import type { Profile } from "../../stores/Profile";

export function editorName(
  { people }: Profile,
  serverId: string,
  { updatedBy }: NoteVersion,
): string {
  const person = updatedBy ? people.get(updatedBy, serverId) : undefined;
  return person?.name ?? t("planning:notes.someone");
}
