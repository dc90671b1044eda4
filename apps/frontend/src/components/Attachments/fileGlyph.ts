import type { Attachment } from "@bandstand/protocol";
import { FileIcon } from "phosphor-react-native/src/icons/File";
import { FileAudioIcon } from "phosphor-react-native/src/icons/FileAudio";
import { FileImageIcon } from "phosphor-react-native/src/icons/FileImage";
import { FilePdfIcon } from "phosphor-react-native/src/icons/FilePdf";
import { FileTextIcon } from "phosphor-react-native/src/icons/FileText";
import { FileVideoIcon } from "phosphor-react-native/src/icons/FileVideo";
import { FileZipIcon } from "phosphor-react-native/src/icons/FileZip";
import { MicrophoneIcon } from "phosphor-react-native/src/icons/Microphone";
import type { Glyph } from "../../ui";

const BY_MIME: [RegExp, Glyph][] = [
  [/^image\//, FileImageIcon],
  [/^video\//, FileVideoIcon],
  [/^audio\//, FileAudioIcon],
  [/\/pdf$/, FilePdfIcon],
  [/\/(g?zip|x-(tar|7z|rar|bzip|xz))/, FileZipIcon],
];
const DOCUMENT = /\.(txt|md|csv|json|log|rtf|od[tsp]|docx?|xlsx?|pptx?)$/i;

export function fileGlyph(
  file: Pick<Attachment, "kind" | "mime" | "name">,
): Glyph {
  if (file.kind === "voice") return MicrophoneIcon;
  if (DOCUMENT.test(file.name)) return FileTextIcon;
  return BY_MIME.find(([mime]) => mime.test(file.mime))?.[1] ?? FileIcon;
}
