import { Fragment, useEffect, type ReactNode } from "react";
import { BackHandler, Pressable, StyleSheet, View } from "react-native";

export interface ModalLayerProps {
  label: string | undefined;
  /** False while another layer covers this one. */
  frontmost: boolean;
  /** Back or Escape. */
  onBack: () => void;
  onPressOutside: () => void;
  children: ReactNode;
}

/**
 * A view over the navigator rather than a native modal, so that toasts show
 * above it and the system's pickers can open from it.
 */
export function ModalLayer({
  label,
  frontmost,
  onBack,
  onPressOutside,
  children,
}: ModalLayerProps) {
  useEffect(() => {
    if (!frontmost) return;
    const listener = BackHandler.addEventListener("hardwareBackPress", () => {
      onBack();
      return true;
    });
    return () => listener.remove();
  }, [frontmost, onBack]);

  return (
    <View
      role="dialog"
      aria-label={label}
      aria-modal={frontmost}
      aria-hidden={!frontmost}
      onAccessibilityEscape={onBack}
      style={StyleSheet.absoluteFill}
    >
      <Pressable
        accessible={false}
        importantForAccessibility="no"
        onPress={onPressOutside}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

/** On phones, whatever is drawn last is on top. */
export const TopLayer = Fragment;
