import type { ReactNode } from "react";
// This one claims the swipe, which would otherwise slide the panels.
import { ScrollView } from "react-native-gesture-handler";
import { Row, useIsWide } from "../../ui";

/** Filter chips. They scroll sideways under a finger, and wrap where there is a mouse. */
export function ChipRow({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}) {
  const wide = useIsWide();
  const chips = (
    <Row role="group" aria-label={label} wrap={wide} px={3}>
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
