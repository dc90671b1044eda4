import type { Attachment, OwnFile } from "@bandstand/protocol";
import { skipToken, useQuery } from "@tanstack/react-query";
import { LockSimpleIcon } from "phosphor-react-native/src/icons/LockSimple";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { useProfile } from "../../contexts/profile";
import { useRefetch } from "../../hooks/useApi";
import { formatBytes, formatDate, useTranslation } from "../../i18n";
import { paths } from "../../paths";
import {
  Column,
  confirm,
  Icon,
  IconButton,
  Row,
  Tappable,
  Text,
} from "../../ui";
import { stillPart } from "../Attachments/AttachmentList";
import { fileGlyph } from "../Attachments/fileGlyph";
import { FilePicture } from "../Attachments/FilePicture";
import { goTo } from "../Shell/goTo";

const THUMBNAIL_PT = 48;

/** The host knows an encrypted file by its size alone. The rest is in its message. */
function useOpened(file: OwnFile): Attachment | undefined {
  const { api, dms } = useProfile();
  const { sealed, location } = file;
  const { data } = useQuery({
    queryKey: ["sealedFiles", location?.messageId],
    queryFn:
      sealed && location
        ? async () =>
            dms.courier.openAll(location.conversationId, [
              await api.getMessage({ messageId: location.messageId }),
            ])
        : skipToken,
  });
  return sealed
    ? data?.[0]?.attachments.find(({ id }) => id === file.id)
    : file;
}

export function OwnFileRow({ file }: { file: OwnFile }) {
  const { t } = useTranslation(["media", "common"]);
  const { api } = useProfile();
  const refetch = useRefetch();
  const opened = useOpened(file);
  const name = opened?.name ?? t("myFiles.encrypted");
  const part = opened && stillPart(opened);
  const { location } = file;
  const path = location?.reachable
    ? paths.message({ ...location, id: location.messageId })
    : undefined;

  function place(): string {
    if (!location) return t("myFiles.place.unsent");
    if (!location.reachable) return t("myFiles.place.closed");
    if (!location.serverId) return t("myFiles.place.direct");
    return t("myFiles.place.channel", {
      channel: location.channelName,
      server: location.serverName,
    });
  }

  async function remove() {
    const isSure = await confirm({
      title: t("deleteQuestion", { name }),
      message: t("myFiles.deleteWarning", { size: formatBytes(file.bytes) }),
      confirmLabel: t("common:delete"),
      danger: true,
    });
    if (!isSure) return;
    await api.deleteFile({ fileId: file.id });
    await refetch("listFiles");
  }

  return (
    <Row role="group">
      <Tappable
        row
        flex
        gap={3}
        p={2}
        radius="lg"
        onPress={path === undefined ? undefined : () => goTo(path)}
      >
        <Column
          center
          width={THUMBNAIL_PT}
          height={THUMBNAIL_PT}
          radius="md"
          clip
          tint="brand"
          aria-hidden
        >
          {opened && part ? (
            <FilePicture file={opened} part={part} still={part === "content"} />
          ) : (
            <Icon
              glyph={opened ? fileGlyph(opened) : LockSimpleIcon}
              size={22}
              tone="brand"
            />
          )}
        </Column>
        <Column flex>
          <Text variant="label">{name}</Text>
          <Text variant="caption" tone="muted">
            {t("myFiles.facts", {
              size: formatBytes(file.bytes),
              date: formatDate(file.createdAt),
            })}
          </Text>
          <Text variant="caption" tone={path ? "accent" : "muted"}>
            {place()}
          </Text>
        </Column>
      </Tappable>
      <IconButton
        icon={TrashIcon}
        label={t("myFiles.delete", { name })}
        onPress={remove}
      />
    </Row>
  );
}
