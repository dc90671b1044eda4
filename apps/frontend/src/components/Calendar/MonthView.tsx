import {
  isSameDay,
  isSameMonth,
  startOfMonth,
  type CalendarDate,
} from "@internationalized/date";
import { observer } from "mobx-react";
import { CalendarBlankIcon } from "phosphor-react-native/src/icons/CalendarBlank";
import { CaretLeftIcon } from "phosphor-react-native/src/icons/CaretLeft";
import { CaretRightIcon } from "phosphor-react-native/src/icons/CaretRight";
import { ScrollView, useWindowDimensions } from "react-native";
import { useProfile } from "../../contexts/profile";
import { formatAs, ownLocale, ownZone, useTranslation } from "../../i18n";
import { monthAround } from "../../stores/planning/agenda";
import {
  Button,
  Column,
  Divider,
  EmptyState,
  IconButton,
  Row,
  Text,
} from "../../ui";
import { DayList } from "./DayList";
import { MonthGrid } from "./MonthGrid";

const ROOMY_WINDOW_PT = 1180;
const DAY_PANEL_PT = 300;

export const MonthView = observer(function MonthView(props: {
  chosen: CalendarDate;
  today: CalendarDate;
  onChoose: (date: CalendarDate) => void;
}) {
  const { chosen, today, onChoose } = props;
  const { t } = useTranslation(["planning", "common"]);
  const isRoomy = useWindowDimensions().width >= ROOMY_WINDOW_PT;
  const days = monthAround(
    useProfile().calendar.contents,
    chosen,
    ownLocale(),
    ownZone(),
  );
  const listed = days.filter(({ date }) => isSameDay(date, chosen));
  const turn = (months: number) => {
    const first = startOfMonth(chosen).add({ months });
    onChoose(isSameMonth(first, today) ? today : first);
  };

  const month = (
    <>
      <Row wrap justify="end" ps={4} pe={2} pt={1}>
        <Column grow shrink>
          <Text
            variant="title"
            role="heading"
            aria-level={2}
            aria-live="polite"
          >
            {formatAs("month", chosen.toDate("UTC").getTime(), "UTC")}
          </Text>
        </Column>
        <Row>
          <Button
            size="sm"
            look="bare"
            label={t("common:time.today")}
            onPress={() => onChoose(today)}
          />
          <IconButton
            icon={CaretLeftIcon}
            label={t("calendar.previous")}
            onPress={() => turn(-1)}
          />
          <IconButton
            icon={CaretRightIcon}
            label={t("calendar.next")}
            onPress={() => turn(1)}
          />
        </Row>
      </Row>
      <MonthGrid {...props} days={days} isRoomy={isRoomy} />
    </>
  );
  const dayList = (
    <DayList days={listed} header={isRoomy ? undefined : month}>
      {!listed[0]?.plans.length && (
        <EmptyState
          compact
          icon={CalendarBlankIcon}
          title={t("calendar.freeDay")}
        />
      )}
    </DayList>
  );
  if (!isRoomy) return dayList;
  return (
    <Row flex align="stretch">
      <ScrollView style={{ flex: 1 }} contentContainerStyle={{ flexGrow: 1 }}>
        {month}
      </ScrollView>
      <Divider vertical />
      <Column width={DAY_PANEL_PT} pt={1}>
        {dayList}
      </Column>
    </Row>
  );
});
