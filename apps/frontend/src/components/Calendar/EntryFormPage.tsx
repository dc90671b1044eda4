import { newId } from "@bandstand/client";
import {
  checkPeriod,
  dayPart,
  entryForm,
  MS_PER_DAY,
  type CalendarEntry,
  type Period,
} from "@bandstand/protocol";
import { instantOf, wallTimeOf } from "@bandstand/protocol/schedule";
import { isToday, type CalendarDate } from "@internationalized/date";
import { useState } from "react";
import { z } from "zod";
import { useProfile } from "../../contexts/profile";
import { ownZone, t as translate, useTranslation } from "../../i18n";
import {
  Button,
  confirm,
  ListGroup,
  openSheet,
  SubmitButton,
  SwitchRow,
  TextField,
  useForm,
  type Sheet,
} from "../../ui";
import { hourFrom, PeriodFields, wholeHourAfter } from "../Planning/TimeFields";

const USUAL_START = "09:00";
const USUAL_END = "10:00";

/** Here the times are wall times, and an all-day entry ends on its last day. */
const schema = entryForm.extend({ startsAt: z.string(), endsAt: z.string() });
type Values = z.infer<typeof schema>;

function blankOn(date: CalendarDate): Values {
  const start = isToday(date, ownZone())
    ? wholeHourAfter(0)
    : `${date.toString()}T${USUAL_START}`;
  return { title: "", allDay: false, ...hourFrom(start) };
}

function valuesOf({ title, allDay, startsAt, endsAt }: CalendarEntry): Values {
  const lastDay = dayPart(wallTimeOf(Date.parse(endsAt) - MS_PER_DAY, "UTC"));
  const wall = (instant: string) => wallTimeOf(Date.parse(instant), ownZone());
  return {
    title,
    allDay,
    startsAt: allDay ? `${dayPart(startsAt)}T${USUAL_START}` : wall(startsAt),
    endsAt: allDay ? `${lastDay}T${USUAL_END}` : wall(endsAt),
  };
}

function periodOf(values: Values): Period {
  const at = (field: keyof Period) =>
    values.allDay
      ? instantOf(`${dayPart(values[field])}T00:00`, "UTC", field)
      : instantOf(values[field], ownZone(), field);
  const startsAt = at("startsAt");
  const end = Date.parse(at("endsAt")) + (values.allDay ? MS_PER_DAY : 0);
  return { startsAt, endsAt: new Date(end).toISOString() };
}

function EntryFormPage({
  date,
  entry,
  sheet,
}: {
  date: CalendarDate;
  entry: CalendarEntry | undefined;
  sheet: Sheet;
}) {
  const { t } = useTranslation(["planning", "common"]);
  const { calendar, services } = useProfile();
  const [entryId] = useState(() => entry?.id ?? newId(services.randomBytes));
  const [initial] = useState(() => (entry ? valuesOf(entry) : blankOn(date)));
  const form = useForm({
    schema,
    initial,
    onSubmit: async (values) => {
      const period = periodOf(values);
      checkPeriod(period);
      await calendar.saveEntry({ entryId, ...values, ...period });
      sheet.close();
    },
  });
  const remove = async () => {
    const isSure = await confirm({
      title: t("entry.deleteQuestion", { title: initial.title }),
      message: t("entry.deleteWarning"),
      confirmLabel: t("common:delete"),
      danger: true,
    });
    if (!isSure) return;
    await calendar.deleteEntry(entryId);
    sheet.close();
  };

  return (
    <>
      <TextField
        label={t("form.title")}
        autoFocus={!entry}
        enterKeyHint="done"
        onSubmitEditing={form.submit}
        {...form.field("title")}
      />
      <ListGroup>
        <SwitchRow title={t("when.allDay")} {...form.field("allDay")} />
      </ListGroup>
      <PeriodFields
        start={form.field("startsAt")}
        end={form.field("endsAt")}
        dateOnly={form.values.allDay}
      />
      <SubmitButton form={form} label={t("common:save")} />
      {entry && (
        <Button
          look="bare"
          intent="danger"
          label={t("entry.delete")}
          onPress={remove}
        />
      )}
    </>
  );
}

/** Edits an entry, or adds one on that date when none is given. */
export function openEntryForm(date: CalendarDate, entry?: CalendarEntry): void {
  openSheet({
    title: translate(entry ? "planning:entry.edit" : "planning:entry.new"),
    content: (sheet) => (
      <EntryFormPage date={date} entry={entry} sheet={sheet} />
    ),
  });
}
