import type { CalendarDate } from "@internationalized/date";
import { observer } from "mobx-react";
import { CalendarBlankIcon } from "phosphor-react-native/src/icons/CalendarBlank";
import { useState } from "react";
import { useProfile } from "../../contexts/profile";
import { ownZone, useTranslation } from "../../i18n";
import { daysFrom } from "../../stores/planning/agenda";
import { Button, Column, EmptyState } from "../../ui";
import { formatShortDay } from "../Planning/when";
import { DayList } from "./DayList";

const DAYS_AT_A_TIME = 90;
const WIDTH_PT = 720;

export const AgendaView = observer(function AgendaView({
  today,
}: {
  today: CalendarDate;
}) {
  const { t } = useTranslation("planning");
  const [count, setCount] = useState(DAYS_AT_A_TIME);
  const days = daysFrom(
    useProfile().calendar.contents,
    today,
    count,
    ownZone(),
  );
  const busy = days.filter(({ plans }) => plans.length > 0);
  const last = days.at(-1);
  return (
    <Column flex self="center" width="100%" maxWidth={WIDTH_PT}>
      <DayList days={busy}>
        {busy.length === 0 && (
          <EmptyState
            icon={CalendarBlankIcon}
            title={t("calendar.empty")}
            description={t("calendar.emptyHint")}
          />
        )}
        <Button
          self="center"
          size="sm"
          look="bare"
          label={t("calendar.later", {
            day: last && formatShortDay(last.start),
          })}
          onPress={() => setCount(count + DAYS_AT_A_TIME)}
        />
      </DayList>
    </Column>
  );
});
