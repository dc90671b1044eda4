import "react-native";
import "react-native-svg";

// Phosphor's single icons are TypeScript source, and pass this on for the web.
declare module "react-native-svg" {
  interface SvgProps {
    className?: string;
  }
}

// Props that react-native-web adds and phones ignore.
declare module "react-native" {
  interface ViewProps {
    dir?: "ltr" | "rtl";
  }
}
