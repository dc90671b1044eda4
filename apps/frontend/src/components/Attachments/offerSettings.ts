import { isRefusal } from "@bandstand/protocol";
import { Linking, Platform } from "react-native";
import { describeError, t } from "../../i18n";
import { confirm, toast } from "../../ui";

/** Shows the way to a permission that was refused. Any other failure is thrown on. */
export async function offerSettings(error: unknown): Promise<void> {
  const isPermission = isRefusal(
    error,
    "camera_not_allowed",
    "microphone_not_allowed",
    "photos_not_allowed",
  );
  if (!isPermission) throw error;

  const reason = describeError(error);
  if (Platform.OS === "web") {
    toast.error(t("permission.inBrowser", { ns: "media", reason }));
    return;
  }
  const goes = await confirm({
    title: t("permission.title", { ns: "media" }),
    message: reason,
    confirmLabel: t("permission.openSettings", { ns: "media" }),
  });
  if (goes) await Linking.openSettings();
}
