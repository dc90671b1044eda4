import { Image, type ImageContentFit } from "expo-image";

export interface PictureProps {
  source: string;
  accessibilityLabel: string;
  contentFit: ImageContentFit;
  style: Record<"width" | "height", number | "100%">;
  onError?: () => void;
}

export function FirstFrame(props: PictureProps) {
  return <Image {...props} recyclingKey={props.source} autoplay={false} />;
}
