import { Image, type ImageContentFit, type ImageProps } from "expo-image";

export interface PictureProps extends Pick<ImageProps, "cachePolicy"> {
  source: { uri: string; cacheKey?: string };
  accessibilityLabel: string;
  contentFit: ImageContentFit;
  style: Record<"width" | "height", number | "100%">;
  onError?: () => void;
}

export function FirstFrame(props: PictureProps) {
  return <Image {...props} recyclingKey={props.source.uri} autoplay={false} />;
}
