import { launchImageLibraryAsync } from "expo-image-picker";
import { asUpload } from "./asUpload";
import { redraw } from "./imageCodec";
import { AVATAR, unreadable, type PickedPicture } from "./pickPicture.types";

/** Asks for an avatar or a server icon. */
export async function pickPicture(): Promise<PickedPicture | undefined> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: "images",
    allowsEditing: true,
    aspect: [1, 1],
  });
  if (!assets?.[0]) return undefined;

  const { file } = await redraw(assets[0].uri, AVATAR).catch(unreadable);
  return { file: asUpload(file), previewUri: file.uri };
}
