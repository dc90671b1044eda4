import { useProfile } from "../../contexts/profile";
import { t } from "../../i18n";

interface Who {
  id: string;
  name: string;
  uri: string | undefined;
}

/** For an observer: what an `Avatar` needs of someone, even before they have been fetched. */
export function useWho(userId: string, serverId?: string): Who {
  const person = useProfile().people.get(userId, serverId);
  const name = person?.name ?? t("dms:someone");
  return { id: userId, name, uri: person?.avatarUri };
}
