import type { Art } from "@bandstand/protocol";
import { Image, type ImageContentFit } from "expo-image";
import { useProfile } from "../../contexts/profile";
import { useTheme } from "../../ui";

interface Props {
  art: Pick<Art, "id" | "name">;
  fit?: ImageContentFit;
}

/** Fills its parent with a custom emoji, a sticker or a library GIF. */
export function ArtPicture({ art, fit = "contain" }: Props) {
  const { sources } = useProfile().files;
  const { reducedMotion } = useTheme();
  return (
    <Image
      source={sources.artAddress(art.id)}
      recyclingKey={art.id}
      accessibilityLabel={art.name}
      contentFit={fit}
      autoplay={!reducedMotion}
      draggable={false}
      style={{ width: "100%", height: "100%" }}
    />
  );
}
