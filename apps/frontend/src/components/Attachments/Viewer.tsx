import type { Attachment } from "@bandstand/protocol";
import { CaretLeftIcon } from "phosphor-react-native/src/icons/CaretLeft";
import { CaretRightIcon } from "phosphor-react-native/src/icons/CaretRight";
import { MagnifyingGlassMinusIcon } from "phosphor-react-native/src/icons/MagnifyingGlassMinus";
import { MagnifyingGlassPlusIcon } from "phosphor-react-native/src/icons/MagnifyingGlassPlus";
import { XIcon } from "phosphor-react-native/src/icons/X";
import { useState } from "react";
import { Platform, StyleSheet } from "react-native";
import { clamp, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { describeError, useTranslation } from "../../i18n";
import {
  Arriving,
  Column,
  IconButton,
  openSheet,
  Row,
  Text,
  useTheme,
} from "../../ui";
import { FilePicture } from "./FilePicture";
import { SaveButtons } from "./SaveButtons";
import { useSource } from "./useSource";
import { MOST_ZOOM, Zoomable } from "./Zoomable";

const ZOOM_STEP = 2;
/** A small picture is shown at no more than this many times its size. */
const MOST_STRETCH = 1.5;

interface Props {
  pictures: Attachment[];
  first: Attachment;
  onClose: () => void;
}

function Viewer({ pictures, first, onClose }: Props) {
  const { t } = useTranslation(["media", "common"]);
  const { colors, rtl } = useTheme();
  const insets = useSafeAreaInsets();
  const [file, setFile] = useState(first);
  const { error } = useSource(file, "content");
  const zoom = useSharedValue(1);
  const index = pictures.indexOf(file);

  function move(step: number) {
    zoom.set(1);
    setFile(pictures.at((index + step) % pictures.length) ?? file);
  }
  const moveAcross = (step: number) => move(rtl ? -step : step);
  const enlarge = (times: number) =>
    zoom.set(withTiming(clamp(zoom.get() * times, 1, MOST_ZOOM)));
  const keys: Partial<Record<string, () => void>> = {
    ArrowLeft: () => moveAcross(-1),
    ArrowRight: () => moveAcross(1),
    "+": () => enlarge(ZOOM_STEP),
    "-": () => enlarge(1 / ZOOM_STEP),
  };
  const onKeyDown = ({ key }: { key: string }) => keys[key]?.();

  return (
    <Column
      flex
      fill={colors.media}
      tabIndex={-1}
      {...Platform.select({ web: { onKeyDown } })}
    >
      <Zoomable
        key={file.id}
        zoom={zoom}
        onSwipe={moveAcross}
        onDragAway={onClose}
      >
        <Column flex center>
          <Column
            width="100%"
            height="100%"
            maxWidth={file.width && file.width * MOST_STRETCH}
            maxHeight={file.height && file.height * MOST_STRETCH}
          >
            <FilePicture file={file} part="content" fit="contain" />
          </Column>
        </Column>
      </Zoomable>

      <Row gap={2} p={3} style={[styles.bar, { top: insets.top }]}>
        <IconButton
          onMedia
          icon={XIcon}
          label={t("common:close")}
          onPress={onClose}
        />
        <Row flex>
          <Column shrink px={3} py={1.5} radius="xl" fill={colors.mediaScrim}>
            <Text variant="label" tone="onMedia" lines={2} aria-live="polite">
              {error ? describeError(error) : file.name}
            </Text>
          </Column>
        </Row>
        <SaveButtons file={file} onMedia />
      </Row>

      <Row
        center
        wrap
        gap={2}
        p={3}
        style={[styles.bar, { bottom: insets.bottom }]}
      >
        <IconButton
          onMedia
          icon={MagnifyingGlassMinusIcon}
          weight="bold"
          label={t("viewer.zoomOut")}
          onPress={() => enlarge(1 / ZOOM_STEP)}
        />
        {pictures.length > 1 && (
          <Row gap={1} radius="full" fill={colors.mediaScrim}>
            <IconButton
              onMedia
              icon={CaretLeftIcon}
              label={t("viewer.previous")}
              onPress={() => move(-1)}
            />
            <Text variant="label" tone="onMedia">
              {t("viewer.position", {
                number: index + 1,
                total: pictures.length,
              })}
            </Text>
            <IconButton
              onMedia
              icon={CaretRightIcon}
              label={t("viewer.next")}
              onPress={() => move(1)}
            />
          </Row>
        )}
        <IconButton
          onMedia
          icon={MagnifyingGlassPlusIcon}
          weight="bold"
          label={t("viewer.zoomIn")}
          onPress={() => enlarge(ZOOM_STEP)}
        />
      </Row>
    </Column>
  );
}

/** Shows one picture across the whole window, with its neighbours a swipe away. */
export function openViewer(pictures: Attachment[], first: Attachment): void {
  openSheet({
    bare: true,
    label: first.name,
    content: ({ close }) => (
      <Arriving style={{ flex: 1 }}>
        <Viewer pictures={pictures} first={first} onClose={close} />
      </Arriving>
    ),
  });
}

const styles = StyleSheet.create({
  bar: { position: "absolute", start: 0, end: 0, pointerEvents: "box-none" },
});
