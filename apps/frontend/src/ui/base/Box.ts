import styled from "@emotion/native";
import { View } from "react-native";
import { BOX_OPTIONS, boxStyle, type BoxProps } from "./boxStyle";

const box = (defaults: BoxProps) =>
  styled(
    View,
    BOX_OPTIONS,
  )<BoxProps>((props) => ({ ...boxStyle({ ...defaults, ...props }) }));

export const Column = box({});
export const Row = box({ row: true });
export const Surface = box({ level: "surface" });
export const Card = box({
  level: "card",
  radius: "lg",
  bordered: true,
  p: 4,
  gap: 3,
});
