import { typeOf } from "../stores/files/typeOf";
import { blobOf } from "./blobFile.web";
import { decodeImage } from "./decodeImage.web";
import { pickImages } from "./pickFiles.web";
import { AVATAR, unreadable, type PickedPicture } from "./pickPicture.types";
import { redraw } from "./redraw.web";

/** Asks for an avatar or a server icon. */
export async function pickPicture(): Promise<PickedPicture | undefined> {
  const [picked] = await pickImages(1);
  if (!picked) return undefined;

  const { mime } = await typeOf(picked.file);
  const image = await decodeImage(blobOf(picked.file), mime).catch(unreadable);
  const { file } = await redraw(image, AVATAR);
  return { file: blobOf(file), previewUri: file.uri };
}
