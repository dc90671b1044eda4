import { afterEach } from "@jest/globals";
import { act, render } from "@testing-library/react-native";
import { closeOverlays, KitProvider, Overlays } from "../../src/ui";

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
      <Overlays>{children}</Overlays>
    </KitProvider>
  );
  return render(element, { wrapper });
}
