import { setStringAsync } from "expo-clipboard";
import { t } from "../../i18n";
import { toast } from "../../ui";

export async function copyInvite(linkOrCode: string): Promise<void> {
  if (await setStringAsync(linkOrCode)) toast.success(t("copied"));
  else toast.error(t("unexpected"));
}
