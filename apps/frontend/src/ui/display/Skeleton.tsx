import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Animated, { css } from "react-native-reanimated";
import { Column, Row } from "../base/Box";
import type { BoxProps } from "../base/boxStyle";
import { useTheme } from "../theme/useTheme";

const PULSE_MS = 800;

const motion = css.create({
  pulse: {
    animationName: css.keyframes({
      from: { opacity: 1 },
      to: { opacity: 0.45 },
    }),
    animationDuration: PULSE_MS,
    animationDirection: "alternate",
    animationIterationCount: "infinite",
  },
});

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
  const { reducedMotion } = useTheme();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-busy
      aria-label={t("loading")}
      style={reducedMotion ? undefined : motion.pulse}
    >
      {children}
    </Animated.View>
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
