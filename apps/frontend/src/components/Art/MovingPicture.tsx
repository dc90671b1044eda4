import { Image } from "expo-image";
import { useTheme } from "../../ui";
import { FirstFrame, type PictureProps } from "./FirstFrame";

/** A picture that may be animated. It stands still for someone who has asked for less motion. */
export function MovingPicture(props: PictureProps) {
  const { reducedMotion } = useTheme();
  if (reducedMotion) return <FirstFrame {...props} />;
  return <Image {...props} recyclingKey={props.source.uri} draggable={false} />;
}
