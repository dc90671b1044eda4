import { observer } from "mobx-react";
import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { useTranslation } from "../../i18n";
import { Row, Surface, useTheme } from "../../ui";
import { DockedList } from "./DockedList";
import type { PanelName } from "./place";
import { ResizableColumn } from "./ResizableColumn";
import { useWhereabouts } from "./useWhereabouts";

const MIN_CENTRE_PT = 280;
const WIDTHS_PT = {
  list: { min: 300, usual: 336, max: 480 },
  members: { min: 200, usual: 248, max: 400 },
  side: { min: 320, usual: 420, max: 900 },
};
/** Large text starts with columns this much wider. */
const LARGE_TEXT_FACTOR = 1.2;

interface Props extends Record<PanelName | "rail" | "dock", ReactNode> {
  /** Members and everything else each remember a width. Absent closes the slot. */
  sideKind: "members" | "side" | undefined;
}

/** The wide frame: the panels stand side by side. */
export const ColumnFrame = observer(function ColumnFrame({
  centre,
  side,
  sideKind,
  ...start
}: Props) {
  const { t } = useTranslation("shell");
  const { largeText } = useTheme();
  const whereabouts = useWhereabouts();
  const spare = useWindowDimensions().width - MIN_CENTRE_PT;

  const column = (name: keyof typeof WIDTHS_PT, room: number) => {
    const { min, ...limits } = WIDTHS_PT[name];
    const max = Math.max(min, Math.min(limits.max, room));
    const usual = Math.round(
      limits.usual * (largeText ? LARGE_TEXT_FACTOR : 1),
    );
    return {
      min,
      max,
      usual,
      width: Math.min(whereabouts.last.widths[name] ?? usual, max),
      onResize: (width: number) =>
        whereabouts.note({ widths: { [name]: width } }),
    };
  };
  const list = column("list", spare - (sideKind ? WIDTHS_PT[sideKind].min : 0));

  return (
    <Row flex align="stretch">
      <ResizableColumn edge="end" label={t("resize.list")} {...list}>
        <DockedList {...start} />
      </ResizableColumn>
      <Surface flex>{centre}</Surface>
      {sideKind && (
        <ResizableColumn
          edge="start"
          label={t("resize.side")}
          {...column(sideKind, spare - list.width)}
        >
          <Surface flex>{side}</Surface>
        </ResizableColumn>
      )}
    </Row>
  );
});
