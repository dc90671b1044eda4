import { Directory, Paths } from "expo-file-system";
import { Platform } from "react-native";

/** In the cache: the app's own, and then those of the pickers, the codecs and the recorder. */
const FOLDERS = [
  "files",
  "ImagePicker",
  "DocumentPicker",
  "ImageManipulator",
  "thumbnails",
  "Audio",
  "ExpoAudio",
];
/** The compressor, and iOS's camera, have no folder of their own. */
const VIDEO = /\.(mp4|mov)$/i;

function sweep(place: Directory): void {
  if (!place.exists) return;
  for (const entry of place.list()) {
    if (FOLDERS.includes(entry.name) || VIDEO.test(entry.name)) entry.delete();
  }
}

export function clearLeftovers(): Promise<void> {
  return new Promise((resolve) => {
    sweep(Paths.cache);
    if (Platform.OS === "ios")
      sweep(new Directory(Paths.document.parentDirectory, "tmp"));
    resolve();
  });
}
