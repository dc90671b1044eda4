import {
  isSameDay,
  isSameMonth,
  type CalendarDate,
} from "@internationalized/date";
import { formatAs, formatNumber, useTranslation } from "../../i18n";
import {
  DAYS_PER_WEEK,
  type Day,
  type Plan,
} from "../../stores/planning/agenda";
import { Column, Row, Tappable, TARGET_PT, Text, useTheme } from "../../ui";
import { intentOf } from "./PlanRow";

const MOST_MARKS = 3;
const NUMBER_PT = 26;
const DOT_PT = 6;
const ROOMY_CELL_PT = 96;

interface Props {
  days: Day[];
  chosen: CalendarDate;
  today: CalendarDate;
  /** There is room for titles in the cells, and not only for dots. */
  isRoomy: boolean;
  onChoose: (date: CalendarDate) => void;
}

function Dots({ plans }: { plans: Plan[] }) {
  const { intents } = useTheme();
  return (
    <Row justify="center" gap={0.5} height={DOT_PT}>
      {plans.slice(0, MOST_MARKS).map((plan, index) => (
        <Column
          key={index}
          width={DOT_PT}
          height={DOT_PT}
          radius="full"
          fill={intents[intentOf(plan)].fill}
        />
      ))}
    </Row>
  );
}

function Titles({ plans }: { plans: Plan[] }) {
  const { t } = useTranslation("planning");
  const shown = plans.slice(
    0,
    plans.length > MOST_MARKS ? MOST_MARKS - 1 : MOST_MARKS,
  );
  return (
    <>
      {shown.map((plan, index) => (
        <Column key={index} px={1} py={0.25} radius="sm" tint={intentOf(plan)}>
          <Text
            variant="caption"
            numberOfLines={1}
            selectable={false}
            strike={!!plan.event?.cancelledAt}
          >
            {plan.title}
          </Text>
        </Column>
      ))}
      {plans.length > shown.length && (
        <Text variant="caption" tone="muted" align="center" selectable={false}>
          {t("calendar.more", { count: plans.length - shown.length })}
        </Text>
      )}
    </>
  );
}

function Cell({
  day,
  chosen,
  today,
  isRoomy,
  onChoose,
}: Omit<Props, "days"> & { day: Day }) {
  const { t } = useTranslation("planning");
  const { intents, textScale } = useTheme();
  const { date, plans } = day;
  const lit = isSameDay(date, today) ? intents.brand : undefined;
  const size = NUMBER_PT * textScale;
  return (
    <Tappable
      flex
      gap={0.5}
      px={isRoomy ? 1 : 0}
      py={1}
      radius="md"
      minHeight={isRoomy ? ROOMY_CELL_PT : TARGET_PT + 2}
      selected={isSameDay(date, chosen)}
      label={t("calendar.day", {
        day: formatAs("longDay", day.start),
        count: plans.length,
      })}
      onPress={() => onChoose(date)}
    >
      <Column
        center
        self="center"
        width={size}
        height={size}
        radius="full"
        fill={lit?.fill}
      >
        <Text
          variant="label"
          weight={isSameMonth(date, chosen) ? "medium" : "regular"}
          tone={isSameMonth(date, chosen) ? "text" : "muted"}
          color={lit?.on}
          selectable={false}
        >
          {formatNumber(date.day)}
        </Text>
      </Column>
      {isRoomy ? <Titles plans={plans} /> : <Dots plans={plans} />}
    </Tappable>
  );
}

/** Cells are keyed by their place, so that turning the month redraws them and builds none. */
export function MonthGrid({ days, ...cell }: Props) {
  const { colors, largeText } = useTheme();
  const weeks = Array.from({ length: days.length / DAYS_PER_WEEK }, (_, week) =>
    days.slice(week * DAYS_PER_WEEK, (week + 1) * DAYS_PER_WEEK),
  );
  const rule = cell.isRoomy && {
    borderTopWidth: 1,
    borderColor: colors.border,
  };
  return (
    <Column grow={cell.isRoomy} px={cell.isRoomy ? 3 : 1.5} pb={2}>
      <Row py={2}>
        {weeks[0]?.map(({ start }, index) => (
          <Text key={index} flex variant="overline" tone="muted" align="center">
            {formatAs(
              largeText && !cell.isRoomy ? "narrowWeekday" : "shortWeekday",
              start,
            )}
          </Text>
        ))}
      </Row>
      {weeks.map((week, row) => (
        <Row
          key={row}
          grow
          align="stretch"
          py={cell.isRoomy ? 0.5 : 0}
          style={rule}
        >
          {week.map((day, column) => (
            <Cell key={column} day={day} {...cell} />
          ))}
        </Row>
      ))}
    </Column>
  );
}
