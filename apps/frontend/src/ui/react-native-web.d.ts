// It ships no types. These are the parts that React Native does not have.
declare module "react-native-web" {
  import type { HTMLAttributes, ReactElement } from "react";

  export function unstable_createElement(
    tag: string,
    props: object,
    options: { writingDirection: string },
  ): ReactElement<HTMLAttributes<HTMLElement>>;
  export function useLocaleContext(): { direction: string };
}
