import { Refusal } from "@bandstand/protocol";
import { getDocumentAsync } from "expo-document-picker";
import { Paths } from "expo-file-system";
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode as Representation,
  type ImagePickerResult,
  type MediaType,
} from "expo-image-picker";
import type { PickedFile } from "../stores/files/device";
import { temporaryFile } from "./localFile";

function filesOf({ assets }: ImagePickerResult): PickedFile[] {
  return (assets ?? []).map(({ uri, fileName }) => ({
    name: fileName ?? Paths.basename(uri),
    file: temporaryFile(uri),
  }));
}

async function fromLibrary(mediaTypes: MediaType[], most: number) {
  const result = await launchImageLibraryAsync({
    mediaTypes,
    allowsMultipleSelection: most > 1,
    selectionLimit: most,
    orderedSelection: true,
    // With less than the original, the picker flattens GIFs.
    quality: 1,
    preferredAssetRepresentationMode: Representation.Current,
    shouldDownloadFromNetwork: true,
  });
  return filesOf(result);
}

export function pickImages(most: number): Promise<PickedFile[]> {
  return fromLibrary(["images"], most);
}

export function pickMedia(most: number): Promise<PickedFile[]> {
  return fromLibrary(["images", "videos"], most);
}

export async function pickDocuments(): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ multiple: true });
  return (assets ?? []).map(({ uri, name }) => ({
    name,
    file: temporaryFile(uri),
  }));
}

type Capture = (what: "images" | "videos") => Promise<PickedFile[]>;

/** Opens the system's camera, where there is one. */
export const capture: Capture | undefined = async (mediaTypes) => {
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) throw new Refusal("camera_not_allowed");
  return filesOf(await launchCameraAsync({ mediaTypes, quality: 1 }));
};
