import { Platform } from "react-native";

/** For a Legend List that fills the room beside a text field. */
export const LIST_PROPS = {
  style: { flex: 1, minHeight: 0 },
  // On the web the list is a plain element, which knows nothing of keyboards.
  ...Platform.select({
    native: {
      keyboardDismissMode: "interactive",
      keyboardShouldPersistTaps: "handled",
    } as const,
  }),
};
