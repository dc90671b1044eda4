import { useRef, type SyntheticEvent } from "react";
import type { PictureProps } from "./FirstFrame";

/** A browser cannot pause an image, but it draws only the first frame on a canvas. */
export function FirstFrame({
  source: { uri },
  accessibilityLabel,
  contentFit,
  style,
  onError,
}: PictureProps) {
  const canvas = useRef<HTMLCanvasElement>(null);
  const draw = ({ currentTarget: image }: SyntheticEvent<HTMLImageElement>) => {
    if (!canvas.current) return;
    canvas.current.width = image.naturalWidth;
    canvas.current.height = image.naturalHeight;
    canvas.current.getContext("2d")?.drawImage(image, 0, 0);
  };
  return (
    <>
      <img hidden alt="" src={uri} onLoad={draw} onError={onError} />
      <canvas
        key={uri}
        ref={canvas}
        role="img"
        aria-label={accessibilityLabel}
        style={{ ...style, objectFit: contentFit }}
      />
    </>
  );
}
