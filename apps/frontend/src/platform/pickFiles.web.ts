import { getDocumentAsync } from "expo-document-picker";
import type { PickedFile } from "../stores/files/device";
import { pickedFile } from "./blobFile.web";

// Windows gives HEIC files no type, which also makes expo-image-picker refuse them.
const IMAGES = ["image/*", ".heic", ".heif"];

async function choose(type: string[], multiple: boolean) {
  const { assets } = await getDocumentAsync({ type, multiple, base64: false });
  return (assets ?? []).flatMap(({ file, uri }) => {
    URL.revokeObjectURL(uri);
    return file ? [pickedFile(file)] : [];
  });
}

export function pickImages(most: number): Promise<PickedFile[]> {
  return choose(IMAGES, most > 1);
}

export function pickMedia(most: number): Promise<PickedFile[]> {
  return choose([...IMAGES, "video/*"], most > 1);
}

export function pickDocuments(): Promise<PickedFile[]> {
  return choose(["*/*"], true);
}

/** A PC has no camera app to hand over to. */
export const capture = undefined;
