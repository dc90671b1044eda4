import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Column, Row } from "../base/Box";
import type { BoxProps } from "../base/boxStyle";
import { MotionView, type Motion } from "../base/MotionView";
import { useTheme } from "../theme/useTheme";

const PULSE: Motion = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.45 } },
  animationDuration: "800ms",
  animationDirection: "alternate",
  animationIterationCount: "infinite",
};

/** One grey shape. Put shapes in a SkeletonPulse. */
export function Skeleton(props: BoxProps) {
  const { colors, textScale } = useTheme();
  return (
    <Column
      height={12 * textScale}
      radius="sm"
      fill={colors.skeleton}
      {...props}
    />
  );
}

/** Pulses its shapes in step, and is announced once. */
export function SkeletonPulse({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <MotionView
      accessible
      role="progressbar"
      aria-busy
      aria-label={t("loading")}
      motion={PULSE}
    >
      {children}
    </MotionView>
  );
}

/** A loading list. An `avatar` of 0 leaves the circles out. */
export function SkeletonRows({
  count = 6,
  avatar = 40,
}: {
  count?: number;
  avatar?: number;
}) {
  return (
    <SkeletonPulse>
      {Array.from({ length: count }, (_, index) => (
        <Row key={index} gap={3} px={4} py={2.5}>
          {avatar > 0 && (
            <Skeleton width={avatar} height={avatar} radius="full" />
          )}
          {/* Widths follow the position, so they hold still between renders. */}
          <Column flex gap={2}>
            <Skeleton width={`${25 + ((index * 13) % 20)}%`} />
            <Skeleton width={`${55 + ((index * 29) % 40)}%`} />
          </Column>
        </Row>
      ))}
    </SkeletonPulse>
  );
}
