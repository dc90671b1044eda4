export { useReanimatedKeyboardAnimation } from "react-native-keyboard-controller";
