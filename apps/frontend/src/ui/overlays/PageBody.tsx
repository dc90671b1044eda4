import { observer } from "mobx-react";
import { use, useState, type ReactNode } from "react";
import { ScrollView } from "react-native";
import { GestureDetector, type PanGesture } from "react-native-gesture-handler";
import Animated, { css } from "react-native-reanimated";
import { Column } from "../base/Box";
import { Dense } from "../layout/density";
import { Divider } from "../layout/Divider";
import { PAGE_MS } from "../theme/metrics";
import { useTheme } from "../theme/useTheme";
import { EnclosingPage, type OpenSheet, type Page, type Sheet } from "./sheets";

const slideFrom = (translateX: number) =>
  css.keyframes({ from: { opacity: 0, transform: [{ translateX }] } });
const SLIDE = { fromRight: slideFrom(48), fromLeft: slideFrom(-48) };

/** Draws one of a page's parts, and again when the stores that it reads change. */
export const Part = observer(function Part({
  draw,
  sheet,
}: {
  draw: (sheet: Sheet) => ReactNode;
  sheet: Sheet;
}) {
  return <>{draw(sheet)}</>;
});

interface PageBodyProps {
  sheet: OpenSheet;
  page: Page;
  hidden: boolean;
  pull: (enabled: boolean) => PanGesture;
}

export function PageBody({ sheet, page, hidden, pull }: PageBodyProps) {
  const [room, setRoom] = useState(0);
  const [needed, setNeeded] = useState(0);
  // A page that is uncovered comes back from the side that it left by.
  const [wasCovered, setCovered] = useState(false);
  if (hidden && !wasCovered) setCovered(true);
  const { reducedMotion, rtl } = useTheme();
  const { scroll = true, padded = scroll, size = "fit" } = page;
  const roomy = use(Dense) ? 1.5 : 4;
  const space = padded ? roomy : 0;
  const content = (
    <Column
      collapsable={false}
      grow
      shrink={!scroll}
      flex={!scroll && size !== "fit"}
      gap={space}
      px={space}
      pb={space}
      pt={padded && page.title ? 1.5 : space}
    >
      <Part draw={page.content} sheet={sheet} />
    </Column>
  );
  return (
    <EnclosingPage value={page}>
      <Animated.View
        style={{
          display: hidden ? "none" : "flex",
          flexGrow: 1,
          flexShrink: 1,
          ...((page !== sheet.first || wasCovered) &&
            !hidden &&
            !reducedMotion && {
              animationName:
                SLIDE[rtl === wasCovered ? "fromRight" : "fromLeft"],
              animationDuration: wasCovered ? PAGE_MS.exit : PAGE_MS.enter,
            }),
        }}
      >
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            // A keyboard can scroll a page that holds only words.
            tabIndex={needed > room ? 0 : undefined}
            alwaysBounceVertical={false}
            contentContainerStyle={{ flexGrow: 1 }}
            onLayout={({ nativeEvent }) =>
              setRoom(Math.ceil(nativeEvent.layout.height))
            }
            onContentSizeChange={(_, height) => setNeeded(Math.floor(height))}
          >
            {/* A menu with nothing to scroll can be pulled down by its rows. */}
            {page.dense ? (
              <GestureDetector gesture={pull(needed <= room)}>
                {content}
              </GestureDetector>
            ) : (
              content
            )}
          </ScrollView>
        ) : (
          content
        )}
        {page.footer && (
          <>
            <Column style={scroll && needed <= room && { opacity: 0 }}>
              <Divider />
            </Column>
            <Column px={4} py={3} gap={2}>
              <Part draw={page.footer} sheet={sheet} />
            </Column>
          </>
        )}
      </Animated.View>
    </EnclosingPage>
  );
}
