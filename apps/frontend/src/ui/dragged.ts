// The parts that follow a finger. They need Reanimated and Gesture Handler, which the first screen does without.
export { Slider } from "./controls/Slider";
export { useReanimatedKeyboardAnimation } from "./layout/keyboardMotion";
export { Overlays } from "./overlays/Overlays";
