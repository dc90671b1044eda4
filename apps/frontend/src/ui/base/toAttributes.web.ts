import type { HTMLAttributes } from "react";
import type { StyleProp } from "react-native";
import { unstable_createElement } from "react-native-web";

type Attributes = Pick<HTMLAttributes<HTMLElement>, "className" | "style">;

/** One step for each style of a list. */
interface Step {
  next: WeakMap<object, Step>;
  byDirection: Partial<Record<string, Attributes>>;
}

const newStep = (): Step => ({ next: new WeakMap(), byDirection: {} });
const start = newStep();

/** Classes of a CSS module, in the form that react-native-web takes them. */
export function asStyle(...classNames: (string | undefined)[]): object {
  return { $$css: true, base: classNames.join(" ") };
}

/** What react-native-web makes of some styles. It is worked out once for those that keep their identity. */
export function toAttributes(
  writingDirection: string,
  ...style: StyleProp<object>[]
): Attributes {
  let step = start;
  for (const part of style) {
    if (!part) continue;
    const known = step.next.get(part);
    const next = known ?? newStep();
    if (!known) step.next.set(part, next);
    step = next;
  }
  return (step.byDirection[writingDirection] ??= unstable_createElement(
    "div",
    { style },
    { writingDirection },
  ).props);
}
