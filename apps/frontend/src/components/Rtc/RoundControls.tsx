import type { ComponentProps, ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { feel, IconButton, type Intent, Row } from "../../ui";

const PANEL_RADIUS_PT = 34;
/** On a narrower phone, six large controls would not fit in a row. */
const ROOMY_FROM_PT = 376;

const useIsRoomy = (): boolean => useWindowDimensions().width >= ROOMY_FROM_PT;

/** The floating panel under a picture. It wraps before it overflows. */
export function RoundControls({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}) {
  return (
    <Row
      role="toolbar"
      aria-label={label}
      self="center"
      justify="center"
      wrap
      gap={useIsRoomy() ? 1.5 : 1}
      p={2}
      level="floating"
      bordered
      shadow
      style={{ borderRadius: PANEL_RADIUS_PT, maxWidth: "100%" }}
    >
      {children}
    </Row>
  );
}

interface RoundControlProps extends ComponentProps<typeof IconButton> {
  /** Fills it: `danger` for muted or stop, `success` for something that is on. */
  lit?: Intent | false;
}

export function RoundControl({ lit, ...rest }: RoundControlProps) {
  return (
    <IconButton
      size={useIsRoomy() ? "lg" : "md"}
      weight="fill"
      onPressIn={() => feel("tick")}
      {...(lit ? { look: "filled", intent: lit } : { look: "tinted" })}
      {...rest}
    />
  );
}
