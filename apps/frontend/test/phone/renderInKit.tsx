import { afterEach } from "@jest/globals";
import { act, render } from "@testing-library/react-native";
import { closeOverlays, KitProvider, UnderOverlays } from "../../src/ui";
import { Overlays } from "../../src/ui/dragged";

afterEach(() => {
  act(closeOverlays);
});

/** Draws a component with the theme, and with somewhere for its sheets to open. */
export function renderInKit(
  element,
  { themeId = "lamplight", textScale = 1 } = {},
) {
  const wrapper = ({ children }) => (
    <KitProvider themeId={themeId} textScale={textScale}>
      <UnderOverlays>{children}</UnderOverlays>
      <Overlays />
    </KitProvider>
  );
  return render(element, { wrapper });
}
