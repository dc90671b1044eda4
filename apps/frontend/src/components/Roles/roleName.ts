import { OWNER_ROLE_NAME, type Role } from "@bandstand/protocol";
import { t } from "../../i18n";

/** The owner's role is named in the reader's language, until someone renames it. */
export function roleName({ kind, name }: Role): string {
  return kind === "owner" && name === OWNER_ROLE_NAME
    ? t("community:roles.ownerName")
    : name;
}
