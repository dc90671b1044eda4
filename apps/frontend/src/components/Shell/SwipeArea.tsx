import type { ReactNode } from "react";
import { GestureDetector, type PanGesture } from "react-native-gesture-handler";
import { Column } from "../../ui";

export interface SwipeAreaProps {
  gesture: PanGesture;
  children: ReactNode;
}

export function SwipeArea({ gesture, children }: SwipeAreaProps) {
  return (
    <GestureDetector gesture={gesture}>
      <Column flex clip collapsable={false}>
        {children}
      </Column>
    </GestureDetector>
  );
}
