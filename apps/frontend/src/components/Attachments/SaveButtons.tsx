import type { Attachment } from "@bandstand/protocol";
import { DownloadSimpleIcon } from "phosphor-react-native/src/icons/DownloadSimple";
import { ShareNetworkIcon } from "phosphor-react-native/src/icons/ShareNetwork";
import { useProfile } from "../../contexts/profile";
import { useTranslation } from "../../i18n";
import { saveFile, shareFile } from "../../platform/saveFile";
import { IconButton, toast } from "../../ui";
import { offerSettings } from "./offerSettings";

export function SaveButtons({
  file,
  onMedia,
}: {
  file: Attachment;
  onMedia?: boolean;
}) {
  const { t } = useTranslation("media");
  const { sources, plain } = useProfile().files;
  const { name } = file;

  const handTo = <T,>(
    receiver: (file: Attachment, uri: string) => Promise<T>,
  ) =>
    sources
      .uriOf(file)
      .then((uri) => receiver(file, uri))
      .finally(plain.hold(file, "content"));

  async function save() {
    if (await handTo(saveFile)) toast.success(t("saved", { name }));
  }

  return (
    <>
      {shareFile && (
        <IconButton
          icon={ShareNetworkIcon}
          label={t("share", { name })}
          onMedia={onMedia}
          onPress={() => shareFile && handTo(shareFile)}
        />
      )}
      <IconButton
        icon={DownloadSimpleIcon}
        weight="bold"
        label={t("save", { name })}
        onMedia={onMedia}
        onPress={() => save().catch(offerSettings)}
      />
    </>
  );
}
