import type { Attachment, FilePart } from "@bandstand/protocol";
import { Image, type ImageContentFit } from "expo-image";
import { observer } from "mobx-react";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { useProfile } from "../../contexts/profile";
import { useSource } from "./useSource";

interface Props {
  file: Attachment;
  /** Without one, only the blurred placeholder is drawn. */
  part: FilePart | undefined;
  fit?: ImageContentFit;
}

/** Fills its parent with an attachment's picture. */
export const FilePicture = observer(function FilePicture({
  file,
  part,
  fit = "cover",
}: Props) {
  const { isOffline } = useProfile().link;
  const { data: uri } = useSource(file, part);
  const [hasFailed, setFailed] = useState(false);
  return (
    <Image
      // One that failed is tried again when the connection returns.
      key={String(hasFailed && isOffline)}
      source={
        uri && { uri, cacheKey: file.key ? undefined : `${file.id} ${part}` }
      }
      cachePolicy={file.key ? "memory" : "memory-disk"}
      placeholder={file.placeholder && { thumbhash: file.placeholder }}
      placeholderContentFit={fit}
      contentFit={fit}
      recyclingKey={file.id}
      accessibilityLabel={file.name}
      draggable={false}
      onError={() => setFailed(true)}
      style={StyleSheet.absoluteFill}
    />
  );
});
