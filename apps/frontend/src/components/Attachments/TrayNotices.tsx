import { ENTITLEMENTS, isRefusal } from "@bandstand/protocol";
import { observer } from "mobx-react";
import { useProfile } from "../../contexts/profile";
import { describeError, formatBytes, useTranslation } from "../../i18n";
import type { StagedFile } from "../../stores/files/StagedFile";
import type { Rejection } from "../../stores/files/Staging";
import { Notice, Text } from "../../ui";

/** More than this would push the conversation off a phone's screen. */
const MOST_REASONS = 3;

interface Props {
  conversationId: string;
  files: StagedFile[];
}

const asLines = (reasons: string[]) =>
  [...new Set(reasons)].slice(0, MOST_REASONS).join("\n");

/** Says what was turned away, what goes as a plain file, and how much room is left. */
export const TrayNotices = observer(function TrayNotices({
  conversationId,
  files,
}: Props) {
  const { t } = useTranslation(["media", "errors"]);
  const { staging, storage, entitlements } = useProfile().files;
  const rejections = staging.rejections.get(conversationId);
  const fallbacks = files.flatMap(({ info: { fallback, name } }) =>
    fallback ? t(`fallback.${fallback}`, { name }) : [],
  );
  const { freeBytes } = storage;

  function explain({ name, bytes, error }: Rejection): string {
    if (isRefusal(error, "attachment_limit")) return describeError(error);
    if (!isRefusal(error, "file_too_large")) {
      return t("rejected.other", { name, reason: describeError(error) });
    }
    const paidLimit = ENTITLEMENTS.paid.uploadBytes;
    return t(
      bytes > paidLimit ? "rejected.tooLarge" : "rejected.tooLargeForFree",
      {
        name,
        size: formatBytes(bytes),
        limit: formatBytes(entitlements.uploadBytes),
        paidLimit: formatBytes(paidLimit),
      },
    );
  }

  return (
    <>
      {rejections && (
        <Notice
          intent="danger"
          title={t("rejected.title", { count: rejections.length })}
          text={asLines(rejections.map(explain))}
          action={{
            label: t("rejected.dismiss"),
            onPress: () => staging.dismissRejections(conversationId),
          }}
        />
      )}
      {fallbacks.length > 0 && (
        <Notice intent="warning" text={asLines(fallbacks)} />
      )}
      {files.length > 0 &&
        freeBytes !== undefined &&
        (storage.hasRoomFor(files) ? (
          <Text variant="caption" tone="muted">
            {t("storage.left", { size: formatBytes(freeBytes) })}
          </Text>
        ) : (
          <Notice intent="danger" text={t("errors:quota_exceeded")} />
        ))}
    </>
  );
});
