import type { ComponentPropsWithRef } from "react";
import type { View } from "react-native";
import { useTheme } from "../theme/useTheme";
import { splitBoxProps, type BoxProps } from "./boxStyle";
import { useBoxElement } from "./elements";

const box = (defaults?: BoxProps) =>
  function Box(props: BoxProps & ComponentPropsWithRef<typeof View>) {
    const all = defaults ? { ...defaults, ...props } : props;
    return useBoxElement(...splitBoxProps(all, useTheme()));
  };

export const Column = box();
export const Row = box({ row: true });
export const Surface = box({ level: "surface" });
export const Card = box({
  level: "card",
  radius: "lg",
  bordered: true,
  p: 4,
  gap: 3,
});
