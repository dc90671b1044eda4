import { observer } from "mobx-react";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Column } from "../base/Box";
import { Dense } from "../layout/density";
import { Header } from "../layout/Header";
import { KeyboardAvoidingView } from "../layout/keyboard";
import { DIALOG_MS, EXIT_MS } from "../theme/metrics";
import { useTheme } from "../theme/useTheme";
import { confirmDiscard } from "./confirm";
import { ModalLayer } from "./layers";
import { PageBody, Part } from "./PageBody";
import type { OpenSheet, Page } from "./sheets";
import { useExit } from "./useExit";
import { presentationOf, usePanelStyle } from "./usePanelStyle";
import { useSheetMotion } from "./useSheetMotion";

const MARGIN_PT = 16;
const GRIP_PT = 24;
const GRIP_OVERLAP_PT = 10;

async function leave(pages: Page[], go: () => void): Promise<void> {
  const unsaved = pages.some((page) => page.unsaved.size > 0);
  if (!unsaved || (await confirmDiscard())) go();
}

/** One tree serves all three presentations, so a resize loses no typed text. */
export const SheetView = observer(function SheetView({
  sheet,
  frontmost,
}: {
  sheet: OpenSheet;
  frontmost: boolean;
}) {
  const { colors, wide } = useTheme();
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  const { front } = sheet;
  const presentation = presentationOf(sheet, wide);
  const drawer = presentation === "drawer";
  const dense = presentation === "popover" && front.dense === true;

  const dismiss = () => void leave(sheet.pages, sheet.close);
  const back = () => void leave([front], sheet.pop);
  const panel = usePanelStyle(sheet, height);
  const motion = useSheetMotion(drawer, height, dismiss);
  const exitMs = drawer ? EXIT_MS : DIALOG_MS.exit;
  const scrimExit = useExit(presentation !== "popover" && "fade", exitMs);
  const stageExit = useExit(!drawer && "fade", exitMs);
  const panelExit = useExit(drawer && "sink", exitMs);

  return (
    <ModalLayer
      label={front.title ?? front.label}
      frontmost={frontmost}
      onBack={back}
      onPressOutside={dismiss}
    >
      {presentation !== "popover" && (
        <Animated.View
          {...scrimExit}
          pointerEvents="none"
          style={StyleSheet.absoluteFill}
        >
          <Animated.View
            style={[{ flex: 1, backgroundColor: colors.scrim }, motion.scrim]}
          />
        </Animated.View>
      )}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        pointerEvents="box-none"
        style={StyleSheet.absoluteFill}
      >
        <Animated.View
          {...stageExit}
          pointerEvents="box-none"
          style={[
            styles.stage,
            { paddingTop: insets.top + MARGIN_PT },
            !drawer && {
              justifyContent: "center",
              paddingBottom: insets.bottom + MARGIN_PT,
            },
          ]}
        >
          <Animated.View
            tabIndex={-1}
            {...panelExit}
            onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
            style={[panel, motion.panel]}
          >
            <GestureDetector gesture={motion.pull(drawer)}>
              <Column
                collapsable={false}
                style={drawer && front.banner && styles.gripOnBanner}
              >
                {drawer && (
                  <Column
                    center
                    height={GRIP_PT}
                    style={{
                      marginBottom: front.banner ? 0 : -GRIP_OVERLAP_PT,
                    }}
                  >
                    <Column
                      width={36}
                      height={4}
                      radius="full"
                      fill={front.banner ? colors.onMedia : colors.outline}
                    />
                  </Column>
                )}
                {!!front.title && !dense && (
                  <Column
                    pe={1.5}
                    pt={drawer ? 0 : 1}
                    pb={front.subtitle ? 1.5 : 0}
                  >
                    <Header
                      plain
                      title={front.title}
                      subtitle={front.subtitle}
                      onBack={front === sheet.first ? undefined : back}
                      onClose={dismiss}
                      actions={
                        front.actions && (
                          <Part
                            key={front.id}
                            draw={front.actions}
                            sheet={sheet}
                          />
                        )
                      }
                    />
                  </Column>
                )}
              </Column>
            </GestureDetector>
            <Dense value={dense}>
              {sheet.pages.map((page) => (
                <PageBody
                  key={page.id}
                  sheet={sheet}
                  page={page}
                  hidden={page !== front}
                  pull={(fits) => motion.pull(drawer && fits)}
                />
              ))}
            </Dense>
          </Animated.View>
        </Animated.View>
      </KeyboardAvoidingView>
    </ModalLayer>
  );
});

const styles = StyleSheet.create({
  // Narrow, to leave the banner's own buttons uncovered.
  gripOnBanner: {
    zIndex: 1,
    marginBottom: -GRIP_PT,
    width: 112,
    alignSelf: "center",
  },
  stage: {
    flex: 1,
    alignItems: "center",
    justifyContent: "flex-end",
  },
});
