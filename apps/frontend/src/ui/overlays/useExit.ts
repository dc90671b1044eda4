import type { ComponentProps } from "react";
import type Animated from "react-native-reanimated";
import { FadeOut, SlideOutDown } from "react-native-reanimated";

const EXITS = { fade: FadeOut, sink: SlideOutDown };

export type Exit = keyof typeof EXITS;
export type ExitProps = Pick<
  ComponentProps<typeof Animated.View>,
  "exiting" | "ref"
>;

/** Props for an `Animated.View` that is seen to leave when it is unmounted. */
export function useExit(exit: Exit | false, duration: number): ExitProps {
  return exit ? { exiting: EXITS[exit].duration(duration) } : {};
}
