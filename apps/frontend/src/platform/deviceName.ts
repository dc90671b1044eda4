import { modelName, osName } from "expo-device";

/** How this device is listed among the user's others, such as "Pixel 9, Android". */
export const deviceName =
  [modelName, osName].filter(Boolean).join(", ") || "Bandstand";
