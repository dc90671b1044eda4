import type { ReactNode } from "react";
import { ScrollView } from "react-native-gesture-handler";

/** The gesture library's scroll view keeps a sideways drag from the panels. */
export function Sideways({ children }: { children: ReactNode }) {
  return (
    <ScrollView horizontal style={{ direction: "ltr" }}>
      {children}
    </ScrollView>
  );
}
