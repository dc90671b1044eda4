import { useEffect, useRef, type ReactNode } from "react";
import { AccessibilityInfo, View } from "react-native";

export interface PaneProps {
  /** False puts it out of reach of touch, the keyboard and screen readers. */
  isActive: boolean;
  /** Nothing of it can be seen, so it need not be drawn. */
  isCovered?: boolean;
  /** The Escape key, or VoiceOver's gesture for it. */
  onEscape?: () => void;
  children: ReactNode;
}

/** Stays mounted behind others, and takes the focus when it comes to the front. */
export function Pane({ isActive, onEscape, children }: PaneProps) {
  const view = useRef<View>(null);
  const wasActive = useRef(isActive);
  useEffect(() => {
    if (isActive && !wasActive.current && view.current) {
      AccessibilityInfo.sendAccessibilityEvent(view.current, "focus");
    }
    wasActive.current = isActive;
  }, [isActive]);

  return (
    <View
      ref={view}
      collapsable={false}
      onAccessibilityEscape={onEscape}
      aria-hidden={!isActive}
      style={{ flex: 1, pointerEvents: isActive ? "auto" : "none" }}
    >
      {children}
    </View>
  );
}
