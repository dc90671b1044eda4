import { setStringAsync } from "expo-clipboard";
import { t } from "../../i18n";
import { toast } from "../../ui";

export async function copyText(text: string): Promise<void> {
  if (await setStringAsync(text)) toast.success(t("copied"));
  else toast.error(t("unexpected"));
}
