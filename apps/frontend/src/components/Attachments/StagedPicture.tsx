import { Image } from "expo-image";
import { StyleSheet } from "react-native";

/** Fills its parent with a picture that is on this device, and caches it nowhere else. */
export function StagedPicture({ uri, name }: { uri: string; name: string }) {
  return (
    <Image
      source={uri}
      accessibilityLabel={name}
      cachePolicy="none"
      style={StyleSheet.absoluteFill}
    />
  );
}
