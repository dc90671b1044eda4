import { ArrowDownIcon } from "phosphor-react-native/src/icons/ArrowDown";
import { ArrowUpIcon } from "phosphor-react-native/src/icons/ArrowUp";
import { DotsSixVerticalIcon } from "phosphor-react-native/src/icons/DotsSixVertical";
import { useState, type ReactElement, type ReactNode } from "react";
import Animated, { useAnimatedRef } from "react-native-reanimated";
import Sortable from "react-native-sortables";
import { useProfile } from "../../contexts/profile";
import { useTranslation } from "../../i18n";
import type { JoinedServer } from "../../stores/servers/JoinedServer";
import {
  attempt,
  Column,
  Icon,
  Row,
  SPACE_PT,
  TARGET_PT,
  type MenuItem,
} from "../../ui";

import { PAGE_WIDTH_PT } from "./ListPage";

const LIFTED_SCALE = 1.02;

/** Move up and down, for those who cannot drag. */
export type Steps = (MenuItem | false)[];

interface Props<Item> {
  server: JoinedServer;
  items: Item[];
  renderRow: (item: Item, steps: Steps) => ReactElement;
  /** Gets the moved item, and all that now come before it. */
  onMove: (item: Item, before: Item[]) => Promise<void>;
  header?: ReactNode;
  footer?: ReactNode;
}

/** A row's card, with a grip unless something else is to stand in its place. */
export function SortableCard({
  mark,
  children,
}: {
  mark?: ReactNode;
  children: ReactNode;
}) {
  const slot = { center: true, width: TARGET_PT, height: TARGET_PT };
  return (
    <Row level="card" radius="lg" bordered clip>
      {mark ? (
        <Column {...slot}>{mark}</Column>
      ) : (
        <Sortable.Handle>
          <Column {...slot} testID="grip" style={{ cursor: "pointer" }}>
            <Icon glyph={DotsSixVerticalIcon} size={18} tone="muted" />
          </Column>
        </Sortable.Handle>
      )}
      <Row flex>{children}</Row>
    </Row>
  );
}

/** A page of a server's things, which stay where they are dropped until the host has answered. */
export function SortableRows<Item extends { id: string }>({
  server,
  items,
  renderRow,
  onMove,
  header,
  footer,
}: Props<Item>) {
  const { t } = useTranslation("community");
  const { servers } = useProfile();
  const scroller = useAnimatedRef<Animated.ScrollView>();
  const [dropped, setDropped] = useState<Item[]>();
  const shown = dropped ?? items;

  async function move(from: number, to: number) {
    const item = shown[from];
    if (!item || from === to) return;
    const order = shown.filter((other) => other !== item);
    order.splice(to, 0, item);
    setDropped(order);
    try {
      await onMove(item, order.slice(0, to));
      await servers.load(server);
    } finally {
      setDropped((latest) => (latest === order ? undefined : latest));
    }
  }
  const stepsFrom = (index: number): Steps => [
    index > 0 && {
      label: t("order.up"),
      icon: ArrowUpIcon,
      onPress: () => move(index, index - 1),
    },
    index < shown.length - 1 && {
      label: t("order.down"),
      icon: ArrowDownIcon,
      onPress: () => move(index, index + 1),
    },
  ];

  return (
    <Animated.ScrollView ref={scroller}>
      <Column p={4} gap={2} width="100%" maxWidth={PAGE_WIDTH_PT} self="center">
        {header}
        {shown.length > 0 && (
          <Sortable.Grid
            customHandle
            hapticsEnabled
            data={shown}
            renderItem={({ item, index }) => renderRow(item, stepsFrom(index))}
            onDragEnd={({ fromIndex, toIndex }) =>
              void attempt(() => move(fromIndex, toIndex))
            }
            scrollableRef={scroller}
            rowGap={2 * SPACE_PT}
            overDrag="vertical"
            dragActivationDelay={0}
            // A quick hand moves before the first frame, which would otherwise cancel the drag.
            dragActivationFailOffset={Infinity}
            enableActiveItemSnap={false}
            activeItemScale={LIFTED_SCALE}
            inactiveItemOpacity={1}
            itemsLayoutTransitionMode="reorder"
          />
        )}
        {footer}
      </Column>
    </Animated.ScrollView>
  );
}
