import type { ReactNode } from "react";
// This one claims the swipe, which would otherwise slide the panels.
import { ScrollView } from "react-native-gesture-handler";
import { Row, SPACE_PT, useIsWide } from "../../ui";

/** Filter chips. They scroll sideways under a finger, and wrap where there is a mouse. */
export function ChipRow({
  label,
  px = 3,
  children,
}: {
  label: string;
  px?: number;
  children: ReactNode;
}) {
  const wide = useIsWide();
  const chips = (
    <Row role="group" aria-label={label} wrap={wide} px={px}>
      {children}
    </Row>
  );
  if (wide) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0 }}
    >
      {chips}
    </ScrollView>
  );
}

/** Chips in a form. Their targets overhang, so that their faces line up with the fields. */
export function ChipGroup({
  label,
  children,
}: {
  label?: string;
  children: ReactNode;
}) {
  return (
    <Row
      wrap
      role={label ? "group" : undefined}
      aria-label={label}
      style={{ marginHorizontal: -SPACE_PT }}
    >
      {children}
    </Row>
  );
}
