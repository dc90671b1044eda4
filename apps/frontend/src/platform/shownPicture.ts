import { File } from "expo-file-system";
import { Image } from "expo-image";
import type { FileServices } from "../stores/files/device";
import { asUri, storedFile } from "./localFile";

export const shownPicture: FileServices["shownPicture"] = async (url) => {
  const path = await Image.getCachePathAsync(url);
  return path ? storedFile(new File(asUri(path))) : undefined;
};
