import { observer } from "mobx-react";
import { useProfile } from "../../contexts/profile";
import { formatPercent, useTranslation } from "../../i18n";
import type { StagedFile } from "../../stores/files/StagedFile";
import type { Unsent } from "../../stores/outbox/Unsent";
import { Button, Column, ProgressBar, Row, Text } from "../../ui";
import { ArtPicture } from "../Art/ArtPicture";
import { CARD, FileCard } from "./FileCard";
import { frameOf } from "./frame";
import { StagedPicture } from "./StagedPicture";
import { StagedVoiceNote } from "./VoiceNote";

const BAR_PT = 3;

const PendingFile = observer(function PendingFile({
  file,
}: {
  file: StagedFile;
}) {
  const { info, parts } = file;
  if (info.kind === "voice") return <StagedVoiceNote file={file} />;
  if (!parts?.preview) return <FileCard file={info} />;
  return (
    <Column radius="md" clip style={frameOf(info)}>
      <StagedPicture file={file} />
    </Column>
  );
});

const UploadProgress = observer(function UploadProgress({
  unsent,
  files,
}: {
  unsent: Unsent;
  files: StagedFile[];
}) {
  const { t } = useTranslation(["media", "common"]);
  const { outbox, link } = useProfile();
  const current = files[unsent.attachments.length];
  let total = 0;
  let sent = 0;
  for (const [index, { info, parts, progress }] of files.entries()) {
    total += info.bytes;
    if (index < unsent.attachments.length) sent += info.bytes;
    else if (parts) sent += info.bytes * progress;
  }
  const isCompressing = current && !current.parts;
  const share = isCompressing ? current.progress : sent / Math.max(1, total);
  const doing = isCompressing ? "compressing" : "uploading";
  const status = t(link.isOffline ? "waiting" : doing, {
    share: formatPercent(share),
  });

  return (
    <Row gap={2} width={CARD.width} maxWidth="100%">
      <Column flex gap={1}>
        <Text variant="caption" tone="secondary">
          {status}
        </Text>
        <ProgressBar label={status} value={share} height={BAR_PT} />
      </Column>
      <Button
        size="sm"
        look="bare"
        intent="neutral"
        label={t("cancelUpload")}
        onPress={() => outbox.remove(unsent.id)}
      />
    </Row>
  );
});

/** What a message in the outbox carries, with how far it has come. */
export const PendingAttachments = observer(function PendingAttachments({
  unsent,
}: {
  unsent: Unsent;
}) {
  const { staging } = useProfile().files;
  const { art, fileIds, failure } = unsent;
  const files = fileIds.flatMap((id) => staging.get(id) ?? []);
  if (!art && files.length === 0) return null;
  return (
    <Column gap={2} py={1} align="start">
      {files.map((file) => (
        <PendingFile key={file.id} file={file} />
      ))}
      {art && (
        <Column
          radius="md"
          clip
          style={frameOf({
            ...art,
            kind: art.kind === "gif" ? "gif" : "sticker",
          })}
        >
          <ArtPicture art={art} />
        </Column>
      )}
      {files.length > 0 && !failure && (
        <UploadProgress unsent={unsent} files={files} />
      )}
    </Column>
  );
});
