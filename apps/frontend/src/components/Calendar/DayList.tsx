import { isToday } from "@internationalized/date";
import { FlashList } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { formatAs, ownZone, useTranslation } from "../../i18n";
import type { Day, Plan } from "../../stores/planning/agenda";
import { Chip, Column, FAB_CLEARANCE_PT, Row, Text } from "../../ui";
import { PlanRow } from "./PlanRow";

function DayHeading({ day }: { day: Day }) {
  const { t } = useTranslation();
  return (
    <Row wrap gap={2} px={4} pt={3} pb={2}>
      <Text
        variant="label"
        weight="semibold"
        tone="secondary"
        role="heading"
        aria-level={3}
      >
        {formatAs("longDay", day.start)}
      </Text>
      {isToday(day.date, ownZone()) && (
        <Chip intent="brand" label={t("time.today")} />
      )}
    </Row>
  );
}

/** Each day's heading, and its plans. */
export function DayList({
  days,
  header,
  children,
}: {
  days: Day[];
  header?: ReactElement;
  children: ReactNode;
}) {
  const rows = days.flatMap((day): { day: Day; plan?: Plan }[] => [
    { day },
    ...day.plans.map((plan) => ({ day, plan })),
  ]);
  return (
    <FlashList
      data={rows}
      keyExtractor={({ day, plan }) => `${day.start}/${plan?.key ?? ""}`}
      getItemType={({ plan }) => (plan ? "plan" : "heading")}
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item: { day, plan } }) =>
        plan ? <PlanRow day={day} plan={plan} /> : <DayHeading day={day} />
      }
      ListHeaderComponent={header}
      ListFooterComponent={
        <Column style={{ paddingBottom: FAB_CLEARANCE_PT }}>{children}</Column>
      }
    />
  );
}
