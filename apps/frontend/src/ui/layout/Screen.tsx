import type { ReactNode } from "react";
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from "./keyboard";
import {
  SafeAreaView,
  useSafeAreaInsets,
  type Edge,
} from "react-native-safe-area-context";
import { Column } from "../base/Box";
import type { Level } from "../theme/theme";
import { useTheme } from "../theme/useTheme";

const READING_WIDTH_PT = 720;
/** Keeps a field's error, and any footer, in view above the keyboard. */
const KEYBOARD_GAP_PT = 96;

interface ScreenProps {
  header?: ReactNode;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  /** A padded, scrolling column. Leave it off when the content is a list. */
  scroll?: boolean;
  /** Centres short scrolling content in the height. */
  center?: boolean;
  maxWidth?: number;
  level?: Level;
  /** The sides to keep clear of system bars. All four by default. */
  edges?: readonly Edge[];
  children?: ReactNode;
}

export function Screen({
  header,
  footer,
  scroll,
  center,
  maxWidth = scroll ? READING_WIDTH_PT : undefined,
  level = "surface",
  edges,
  children,
}: ScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const column = { width: "100%", maxWidth, self: "center" } as const;
  const foot = <Column {...column}>{footer}</Column>;
  return (
    <SafeAreaView
      edges={edges}
      style={{ flex: 1, backgroundColor: colors[level] }}
    >
      {header}
      {scroll ? (
        <>
          <KeyboardAwareScrollView
            bottomOffset={KEYBOARD_GAP_PT}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ flexGrow: 1 }}
          >
            <Column
              grow
              p={4}
              gap={4}
              justify={center ? "center" : "start"}
              {...column}
            >
              {children}
            </Column>
          </KeyboardAwareScrollView>
          <KeyboardStickyView offset={{ opened: insets.bottom }}>
            {foot}
          </KeyboardStickyView>
        </>
      ) : (
        <KeyboardAvoidingView
          behavior="padding"
          automaticOffset
          style={{ flex: 1 }}
        >
          <Column flex {...column}>
            {children}
          </Column>
          {foot}
        </KeyboardAvoidingView>
      )}
    </SafeAreaView>
  );
}
