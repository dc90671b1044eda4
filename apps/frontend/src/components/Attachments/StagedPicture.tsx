import { Image } from "expo-image";
import { observer } from "mobx-react";
import { StyleSheet } from "react-native";
import type { StagedFile } from "../../stores/files/StagedFile";
import { useStagedPreview } from "./useSource";

/** Fills its parent with the preview of a file that is not sent yet, and caches it nowhere. */
export const StagedPicture = observer(function StagedPicture({
  file,
}: {
  file: StagedFile;
}) {
  return (
    <Image
      source={useStagedPreview(file).data}
      accessibilityLabel={file.info.name}
      cachePolicy="none"
      style={StyleSheet.absoluteFill}
    />
  );
});
