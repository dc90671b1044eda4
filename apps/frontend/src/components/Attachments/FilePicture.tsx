import type { Attachment, FilePart } from "@bandstand/protocol";
import { Image, type ImageContentFit } from "expo-image";
import { observer } from "mobx-react";
import { useState } from "react";
import { useProfile } from "../../contexts/profile";
import { FirstFrame } from "../Art/FirstFrame";
import { useSource } from "./useSource";

const FILL = { position: "absolute", width: "100%", height: "100%" } as const;

interface Props {
  file: Attachment;
  /** Without one, only the blurred placeholder is drawn. */
  part: FilePart | undefined;
  fit?: ImageContentFit;
  /** Holds an animated picture at its first frame. */
  still?: boolean;
}

/** Fills its parent with an attachment's picture. */
export const FilePicture = observer(function FilePicture({
  file,
  part,
  fit = "cover",
  still,
}: Props) {
  const { isOffline } = useProfile().link;
  const { data: uri } = useSource(file, part);
  const [hasFailed, setFailed] = useState(false);
  // One that failed is tried again when the connection returns.
  const attempt = String(hasFailed && isOffline);
  const source = uri && {
    uri,
    cacheKey: file.key ? undefined : `${file.id} ${part}`,
  };
  const picture = {
    cachePolicy: file.key ? "memory" : "memory-disk",
    contentFit: fit,
    accessibilityLabel: file.name,
    onError: () => setFailed(true),
    style: FILL,
  } as const;

  if (still && source)
    return <FirstFrame key={attempt} source={source} {...picture} />;
  return (
    <Image
      key={attempt}
      source={source}
      {...picture}
      placeholder={file.placeholder && { thumbhash: file.placeholder }}
      placeholderContentFit={fit}
      recyclingKey={file.id}
      draggable={false}
    />
  );
});
