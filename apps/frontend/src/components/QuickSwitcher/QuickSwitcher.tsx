import { computed } from "mobx";
import { observer } from "mobx-react";
import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { useId, useMemo, useState } from "react";
import { useWindowDimensions, type TextInputKeyPressEvent } from "react-native";
import { useProfile } from "../../contexts/profile";
import { useAnswer } from "../../hooks/useApi";
import { describeError, useTranslation } from "../../i18n";
import {
  Avatar,
  Badge,
  Column,
  Divider,
  Dot,
  EmptyState,
  Icon,
  Notice,
  SearchField,
  SkeletonRows,
  Tappable,
  TARGET_PT,
  Text,
  useTheme,
  type Sheet,
  type TappableProps,
} from "../../ui";
import { goTo } from "../Shell/goTo";
import { destinationsOf, type Destination } from "./destinations";
import { rankerOf } from "./rank";

const MOST_ROWS = 8;
/** Roughly the height of all but the rows, with the margins, at 100% text. */
const FRAME_PT = 180;
/** React Native has no name for this role, which only browsers need. */
const LISTBOX: object = { role: "listbox" };
const STEPS: Partial<Record<string, number>> = { ArrowDown: 1, ArrowUp: -1 };

const DestinationRow = observer(function DestinationRow({
  destination: { id, name, context, icon, avatar },
  ...press
}: TappableProps & { destination: Destination }) {
  const { t } = useTranslation("boards");
  const { count, mentions } = useProfile().unreads.badgeFor(id);
  return (
    <Tappable
      role="option"
      tabIndex={-1}
      row
      gap={2.5}
      px={3}
      py={1}
      minHeight={TARGET_PT}
      radius="md"
      {...press}
    >
      <Column center minWidth={24}>
        {icon && <Icon glyph={icon} size={18} tone="muted" />}
        {avatar && <Avatar size={24} {...avatar} />}
      </Column>
      <Text variant="label" size={15} lines={1}>
        {name}
      </Text>
      <Badge count={mentions} label={t("mentions", { count: mentions })} />
      {count > 0 && mentions === 0 && <Dot label={t("unread")} />}
      <Column flex minWidth="25%">
        <Text variant="caption" tone="muted" align="end" lines={1}>
          {context}
        </Text>
      </Column>
    </Tappable>
  );
});

export const QuickSwitcher = observer(function QuickSwitcher({
  sheet,
  openServerId,
}: {
  sheet: Sheet;
  openServerId: string | undefined;
}) {
  const { t } = useTranslation("boards");
  const profile = useProfile();
  const listId = useId();
  const [text, setText] = useState("");
  const [chosenId, setChosenId] = useState<string>();
  const { data, error, isPending } = useAnswer("listPlaces", {});
  const ranker = useMemo(
    () => computed(() => rankerOf(destinationsOf(profile, openServerId, data))),
    [profile, openServerId, data],
  );

  // No more than fit, so that the arrow keys never choose a row out of sight.
  const room = useWindowDimensions().height - FRAME_PT * useTheme().textScale;
  const rows = Math.max(1, Math.min(MOST_ROWS, Math.floor(room / TARGET_PT)));
  const found = ranker.get()(text).slice(0, rows);
  const chosen = found.find(({ id }) => id === chosenId) ?? found[0];

  const go = ({ path }: Destination) => {
    sheet.close();
    goTo(path);
  };
  const steer = (event: TextInputKeyPressEvent) => {
    const step = STEPS[event.nativeEvent.key];
    if (!step || !chosen) return;
    event.preventDefault();
    setChosenId(found.at((found.indexOf(chosen) + step) % found.length)?.id);
  };

  return (
    <Column gap={3}>
      <SearchField
        label={t("switcher.field")}
        role="combobox"
        aria-expanded
        aria-controls={listId}
        aria-activedescendant={chosen && listId + chosen.id}
        autoFocus
        value={text}
        onChange={(typed) => {
          setText(typed);
          setChosenId(undefined);
        }}
        onKeyPress={steer}
        onSubmitEditing={chosen && (() => go(chosen))}
      />
      <Column minHeight={rows * TARGET_PT}>
        <Column id={listId} aria-label={t("switcher.results")} {...LISTBOX}>
          {found.map((destination) => (
            <DestinationRow
              key={destination.id}
              id={listId + destination.id}
              destination={destination}
              selected={destination === chosen}
              onPress={() => go(destination)}
            />
          ))}
        </Column>
        {!chosen && isPending && <SkeletonRows count={3} avatar={24} />}
        {!chosen && !isPending && (
          <EmptyState
            compact
            icon={MagnifyingGlassIcon}
            title={t("switcher.none")}
          />
        )}
      </Column>
      {error && (
        <Notice
          intent="warning"
          title={describeError(error)}
          text={t("switcher.partial")}
        />
      )}
      <Divider />
      <Text variant="caption" tone="muted" align="center">
        {t("switcher.keys")}
      </Text>
    </Column>
  );
});
