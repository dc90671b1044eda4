import { lazy, type ComponentType } from "react";

/**
 * For a route that shows another route's screen. If both imported the screen,
 * the bundler would move it, with all that it uses, into the start-up script.
 */
export function sameScreenAs(
  loadRoute: () => Promise<{ default: ComponentType }>,
): ComponentType {
  const Screen = lazy(loadRoute);
  return function SameScreen() {
    return <Screen />;
  };
}
