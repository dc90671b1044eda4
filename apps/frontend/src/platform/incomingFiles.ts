import type { Cancel } from "@bandstand/client";
import type { View } from "react-native";
import type { PickedFile } from "../stores/files/device";

export interface Receiver {
  onFiles: (files: PickedFile[]) => void;
  /** Files are being dragged over its part of the window. */
  onHover: (isOver: boolean) => void;
}

/** Hears files that are pasted or dropped near a view. Phones use the pickers alone. */
export const receiveFiles:
  ((near: View, receiver: Receiver) => Cancel) | undefined = undefined;
