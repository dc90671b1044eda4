import {
  isRefusal,
  kindOfMime,
  MIB,
  type Attachment,
  type FilePart,
} from "@bandstand/protocol";
import { useTranslation } from "../../i18n";
import { Column, Tappable, useTheme, type PressHandler } from "../../ui";
import { FileAttachment, MissingFile } from "./FileCard";
import { FilePicture } from "./FilePicture";
import { frameOf } from "./frame";
import { MediaTag } from "./MediaTag";
import { useSource } from "./useSource";
import { VideoAttachment } from "./VideoAttachment";
import { openViewer } from "./Viewer";
import { VoiceAttachment } from "./VoiceNote";

/** Anything larger waits for a tap. */
const FETCHED_UNASKED_BYTES = 10 * MIB;

interface Props {
  attachments: Attachment[];
  /** Opens the message's menu, from a long press on a picture. */
  onMenu?: PressHandler;
}

function isPicture({ kind, mime }: Attachment): boolean {
  const kinds = ["image", "gif", "sticker"];
  return kinds.includes(kind) && kinds.includes(kindOfMime(mime));
}

export function stillPart(file: Attachment): FilePart | undefined {
  if (file.hasPreview) return "preview";
  const isSmall = file.bytes <= FETCHED_UNASKED_BYTES;
  return isPicture(file) && isSmall ? "content" : undefined;
}

function PictureAttachment({
  file,
  attachments,
  onMenu,
}: Props & { file: Attachment }) {
  const { t } = useTranslation("media");
  const { reducedMotion } = useTheme();
  const { kind, name, bytes } = file;
  const plays =
    kind === "gif" && !reducedMotion && bytes <= FETCHED_UNASKED_BYTES;
  const part = plays ? "content" : stillPart(file);
  const { error } = useSource(file, part);

  if (isRefusal(error, "file_unverified", "file_removed")) {
    return <MissingFile isUnverified={error.code === "file_unverified"} />;
  }
  return (
    <Tappable
      label={t(
        `open.${kind === "sticker" || kind === "gif" ? kind : "image"}`,
        { name },
      )}
      radius="md"
      clip
      style={frameOf(file)}
      onPress={() => openViewer(attachments.filter(isPicture), file)}
      onMenu={onMenu}
    >
      {/* Stickers and library GIFs have no preview to stand in for them. */}
      <FilePicture
        file={file}
        part={part}
        still={reducedMotion && part === "content"}
      />
      {kind === "gif" && !plays && <MediaTag text={t("kind.gif")} />}
    </Tappable>
  );
}

function OneAttachment(props: Props & { file: Attachment }) {
  const { file, onMenu } = props;
  if (file.removed) return <MissingFile />;
  if (isPicture(file)) return <PictureAttachment {...props} />;
  if (file.kind === "video")
    return <VideoAttachment file={file} onMenu={onMenu} />;
  if (file.kind === "voice") return <VoiceAttachment file={file} />;
  return <FileAttachment file={file} />;
}

/** What a sent message carries, each at its final size from the start. */
export function AttachmentList({ attachments, onMenu }: Props) {
  if (attachments.length === 0) return null;
  const isAlbum = attachments.every(isPicture);
  const present = attachments.filter((file) => !file.removed);
  return (
    <Column row={isAlbum} wrap={isAlbum} gap={2} py={1} align="start">
      {attachments.map((file) => (
        <OneAttachment
          key={file.id}
          file={file}
          attachments={present}
          onMenu={onMenu}
        />
      ))}
    </Column>
  );
}
