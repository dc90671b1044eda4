import { observer } from "mobx-react";
import { PlayIcon } from "phosphor-react-native/src/icons/Play";
import { UploadSimpleIcon } from "phosphor-react-native/src/icons/UploadSimple";
import { XIcon } from "phosphor-react-native/src/icons/X";
import { useEffect, useRef, useState } from "react";
import { View } from "react-native";
import { ScrollView } from "react-native-gesture-handler";
import { useProfile } from "../../contexts/profile";
import { formatBytes, formatPercent, useTranslation } from "../../i18n";
import { receiveFiles } from "../../platform/incomingFiles";
import type { ConversationRef } from "../../stores/conversations/Conversation";
import type { StagedFile } from "../../stores/files/StagedFile";
import {
  Column,
  Icon,
  IconButton,
  Row,
  Spinner,
  Text,
  useTheme,
} from "../../ui";
import { fileGlyph } from "./fileGlyph";
import { StagedPicture } from "./StagedPicture";
import { TrayNotices } from "./TrayNotices";
import { StagedVoiceNote } from "./VoiceNote";

const THUMBNAIL_PT = 72;
const WIDEST_CAPSULE_PT = 240;

function RemoveButton({
  file,
  onMedia,
}: {
  file: StagedFile;
  onMedia?: boolean;
}) {
  const { t } = useTranslation();
  const { staging } = useProfile().files;
  return (
    <IconButton
      size="sm"
      icon={XIcon}
      onMedia={onMedia}
      label={t("removeNamed", { name: file.info.name })}
      onPress={() => staging.discard([file.id])}
      style={onMedia && { position: "absolute", top: -4, end: -4 }}
    />
  );
}

const TrayItem = observer(function TrayItem({ file }: { file: StagedFile }) {
  const { t } = useTranslation("media");
  const { colors, textScale } = useTheme();
  const { info, parts, progress } = file;

  if (parts?.preview) {
    return (
      <Column width={THUMBNAIL_PT} minHeight={THUMBNAIL_PT}>
        <Column
          flex
          justify="end"
          align="start"
          p={1}
          radius="lg"
          clip
          bordered
          level="card"
        >
          <StagedPicture file={file} />
          {info.kind === "video" && (
            <Column p={1} radius="full" fill={colors.mediaScrim}>
              <Icon glyph={PlayIcon} size={12} tone="onMedia" />
            </Column>
          )}
        </Column>
        <RemoveButton file={file} onMedia />
      </Column>
    );
  }
  const preparing =
    progress > 0
      ? t("compressing", { share: formatPercent(progress) })
      : t("preparing");
  return (
    <Row
      gap={2}
      ps={3}
      minHeight={THUMBNAIL_PT}
      maxWidth={WIDEST_CAPSULE_PT * textScale}
      radius="lg"
      bordered
      level="card"
    >
      {parts ? (
        <Icon glyph={fileGlyph(info)} size={24} tone="brand" />
      ) : (
        <Spinner />
      )}
      <Column shrink>
        <Text variant="label" lines={1}>
          {info.name}
        </Text>
        <Text variant="caption" tone="muted">
          {parts ? formatBytes(info.bytes) : preparing}
        </Text>
      </Column>
      <RemoveButton file={file} />
    </Row>
  );
});

function DropHint() {
  const { t } = useTranslation("media");
  const { colors } = useTheme();
  return (
    <Row
      center
      gap={2}
      p={6}
      radius="lg"
      tint="brand"
      style={{
        borderWidth: 2,
        borderStyle: "dashed",
        borderColor: colors.brand,
      }}
    >
      <Icon glyph={UploadSimpleIcon} weight="bold" tone="brand" />
      <Text weight="medium" tone="brand">
        {t("drop")}
      </Text>
    </Row>
  );
}

/** What waits above the composer's field. On PC it also takes pasted and dropped files. */
export const AttachmentTray = observer(function AttachmentTray({
  conversation: { id: conversationId, serverId },
}: {
  conversation: ConversationRef;
}) {
  const { t } = useTranslation("media");
  const { staging } = useProfile().files;
  const [isDraggedOver, setDraggedOver] = useState(false);
  const view = useRef<View>(null);
  useEffect(() => {
    if (!view.current) return;
    return receiveFiles?.(view.current, {
      onFiles: (files) =>
        staging.attach({ id: conversationId, serverId }, files),
      onHover: setDraggedOver,
    });
  }, [staging, conversationId, serverId]);
  const files = staging.tray(conversationId);
  const notes = files.filter(({ info }) => info.kind === "voice");
  const others = files.filter((file) => !notes.includes(file));
  const isShown =
    isDraggedOver || files.length > 0 || staging.rejections.has(conversationId);

  return (
    <View ref={view}>
      {isShown && (
        <Column role="group" aria-label={t("tray")} gap={2} pb={2}>
          {isDraggedOver && <DropHint />}
          {others.length > 0 && (
            <ScrollView horizontal keyboardShouldPersistTaps="handled">
              <Row gap={2} pt={1} pe={1} align="stretch">
                {others.map((file) => (
                  <TrayItem key={file.id} file={file} />
                ))}
              </Row>
            </ScrollView>
          )}
          {notes.map((file) => (
            <StagedVoiceNote key={file.id} file={file}>
              <RemoveButton file={file} />
            </StagedVoiceNote>
          ))}
          <TrayNotices conversationId={conversationId} files={files} />
        </Column>
      )}
    </View>
  );
});
