// A browser resizes the page for its keyboard, so nothing has to move out of the way.
export { Fragment as KeyboardProvider } from "react";
export {
  View as KeyboardAvoidingView,
  ScrollView as KeyboardAwareScrollView,
  View as KeyboardStickyView,
} from "react-native";
