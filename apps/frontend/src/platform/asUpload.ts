import { File } from "expo-file-system";
import type { LocalFile } from "../stores/files/device";

/** The `file` option of a call that uploads. Expo's fetch reads this kind as it does a Blob. */
export function asUpload({ uri }: LocalFile): Blob {
  return new File(uri);
}
