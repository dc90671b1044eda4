import type { Attachment } from "@bandstand/protocol";
import { FileXIcon } from "phosphor-react-native/src/icons/FileX";
import { ShieldWarningIcon } from "phosphor-react-native/src/icons/ShieldWarning";
import type { ReactNode } from "react";
import { formatBytes, useTranslation } from "../../i18n";
import { Column, Icon, Row, Text, type BoxProps } from "../../ui";
import { fileGlyph } from "./fileGlyph";
import { SaveButtons } from "./SaveButtons";

const TILE_PT = 36;

export const CARD: BoxProps = {
  width: 360,
  maxWidth: "100%",
  level: "card",
  radius: "lg",
  bordered: true,
};

interface Props {
  file: Pick<Attachment, "name" | "bytes" | "kind" | "mime">;
  /** Why it is not shown as what it is. */
  note?: string;
  children?: ReactNode;
}

export function FileCard({ file, note, children }: Props) {
  return (
    <Row {...CARD} gap={3} ps={3} pe={1} py={2}>
      <Column center width={TILE_PT} height={TILE_PT} radius="md" tint="brand">
        <Icon glyph={fileGlyph(file)} tone="brand" />
      </Column>
      <Column flex>
        <Text variant="label">{file.name}</Text>
        <Text variant="caption" tone="muted">
          {formatBytes(file.bytes)}
        </Text>
        {note !== undefined && (
          <Text variant="caption" tone="warning">
            {note}
          </Text>
        )}
      </Column>
      <Row>{children}</Row>
    </Row>
  );
}

export function FileAttachment({
  file,
  note,
}: {
  file: Attachment;
  note?: string;
}) {
  return (
    <FileCard file={file} note={note}>
      <SaveButtons file={file} />
    </FileCard>
  );
}

export function MissingFile({ isUnverified }: { isUnverified?: boolean }) {
  const { t } = useTranslation("media");
  const tone = isUnverified ? "warning" : "muted";
  return (
    <Row gap={2} px={3} py={2} maxWidth="100%" radius="md" bordered>
      <Icon
        glyph={isUnverified ? ShieldWarningIcon : FileXIcon}
        size={16}
        tone={tone}
      />
      <Text variant="small" tone={tone} italic>
        {t(isUnverified ? "unverified" : "removed")}
      </Text>
    </Row>
  );
}
