import type { Art } from "@bandstand/protocol";
import type { ImageContentFit } from "expo-image";
import { useProfile } from "../../contexts/profile";
import { MovingPicture } from "./MovingPicture";

interface Props {
  art: Pick<Art, "id" | "name">;
  fit?: ImageContentFit;
}

/** Fills its parent with a custom emoji, a sticker or a library GIF. */
export function ArtPicture({ art, fit = "contain" }: Props) {
  const { sources } = useProfile().files;
  return (
    <MovingPicture
      source={{ uri: sources.artAddress(art.id) }}
      accessibilityLabel={art.name}
      contentFit={fit}
      style={{ width: "100%", height: "100%" }}
    />
  );
}
