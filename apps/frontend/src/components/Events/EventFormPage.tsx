import { newId } from "@bandstand/client";
import {
  checkPeriod,
  DEFAULT_REMINDER_MINUTES,
  eventForm,
  REPEATS,
  type EventFields,
  type PlannedEvent,
} from "@bandstand/protocol";
import { instantOf, wallTimeOf } from "@bandstand/protocol/schedule";
import { compareStructural } from "mobx";
import { observer } from "mobx-react";
import { MapPinIcon } from "phosphor-react-native/src/icons/MapPin";
import { useEffect, useRef, useState } from "react";
import { ScrollView } from "react-native";
import { z } from "zod";
import { useProfile } from "../../contexts/profile";
import { ownZone, t as translate, useTranslation } from "../../i18n";
import {
  Column,
  Divider,
  type PageOptions,
  Select,
  type Sheet,
  SubmitButton,
  TextField,
  useForm,
  useTheme,
} from "../../ui";
import { channelIcon } from "../Channels/channelIcons";
import { hourFrom, PeriodFields, wholeHourAfter } from "../Planning/TimeFields";
import { describeRepeat, wallMs, zoneName } from "../Planning/when";
import { InviteeField } from "./InviteeField";
import { useServerOf } from "./useEvents";

const HOUR_MINUTES = 60;
const DAY_MINUTES = 24 * HOUR_MINUTES;
const REMINDER_MINUTES = [
  null,
  0,
  DEFAULT_REMINDER_MINUTES,
  HOUR_MINUTES,
  DAY_MINUTES,
];

const TOP_FIELDS = ["title", "startsAt", "endsAt"] as const;

/** Here the times are wall times in the event's zone. */
const schema = eventForm.extend({ startsAt: z.string(), endsAt: z.string() });
type Values = z.infer<typeof schema>;

export function describeReminder(minutes: number | null): string {
  if (!minutes)
    return translate(`planning:reminder.${minutes === 0 ? "atStart" : "none"}`);
  if (minutes % DAY_MINUTES === 0)
    return translate("planning:reminder.days", {
      count: minutes / DAY_MINUTES,
    });
  if (minutes % HOUR_MINUTES === 0)
    return translate("planning:reminder.hours", {
      count: minutes / HOUR_MINUTES,
    });
  return translate("planning:reminder.minutes", { count: minutes });
}

function valuesOf(event: PlannedEvent | undefined): Values {
  if (event) {
    const wall = (instant: string) =>
      wallTimeOf(Date.parse(instant), event.timeZone);
    return schema.parse({
      ...event,
      startsAt: wall(event.startsAt),
      endsAt: wall(event.endsAt),
    });
  }
  return {
    ...hourFrom(wholeHourAfter(1)),
    title: "",
    description: "",
    location: null,
    voiceChannelId: null,
    timeZone: ownZone(),
    repeat: null,
    reminderMinutes: DEFAULT_REMINDER_MINUTES,
    inviteeIds: [],
  };
}

function fieldsOf(values: Values): EventFields {
  return {
    ...values,
    startsAt: instantOf(values.startsAt, values.timeZone, "startsAt"),
    endsAt: instantOf(values.endsAt, values.timeZone, "endsAt"),
    location: values.voiceChannelId ? null : values.location,
  };
}

/** Only what was changed here, so that someone else's edit of the rest stands. */
function changesTo(
  before: EventFields,
  after: EventFields,
): Partial<EventFields> {
  return Object.fromEntries(
    Object.entries(after).filter(
      ([name, value]) =>
        !compareStructural(before[name as keyof EventFields], value),
    ),
  );
}

const EventFormPage = observer(function EventFormPage({
  serverId,
  event,
  sheet,
}: {
  serverId: string | null;
  event: PlannedEvent | undefined;
  sheet: Sheet;
}) {
  const { t } = useTranslation(["planning", "common"]);
  const { reducedMotion } = useTheme();
  const { api, services } = useProfile();
  const rooms =
    useServerOf({ serverId })?.channels.filter(
      ({ type }) => type === "voice",
    ) ?? [];
  const [id] = useState(() => newId(services.randomBytes));
  const [initial] = useState(() => valuesOf(event));
  const form = useForm({
    schema,
    initial,
    onSubmit: async (values) => {
      const fields = fieldsOf(values);
      checkPeriod(fields);
      if (event)
        await api.editEvent({
          eventId: event.id,
          ...changesTo(fieldsOf(initial), fields),
        });
      else await api.createEvent({ id, serverId, ...fields });
      sheet.pop();
    },
  });
  const { startsAt, timeZone, voiceChannelId } = form.values;
  const firstStart = wallMs(startsAt) > 0 ? startsAt : initial.startsAt;

  // The form is long, so a fault in its first fields may be out of sight.
  const scroller = useRef<ScrollView>(null);
  const hasFaultAtTop = TOP_FIELDS.some((name) => form.field(name).error);
  useEffect(() => {
    if (hasFaultAtTop)
      scroller.current?.scrollTo({ y: 0, animated: !reducedMotion });
  }, [hasFaultAtTop, form.submitting, reducedMotion]);

  return (
    <>
      <ScrollView
        ref={scroller}
        keyboardShouldPersistTaps="handled"
        style={{ flex: 1 }}
      >
        <Column px={4} pt={1.5} pb={4} gap={4}>
          <TextField
            label={t("form.title")}
            autoFocus={!event}
            {...form.field("title")}
          />
          <PeriodFields
            start={form.field("startsAt")}
            end={form.field("endsAt")}
            hint={t("form.inZone", { zone: zoneName(timeZone) })}
          />
          {initial.timeZone !== ownZone() && (
            <Select
              label={t("form.timeZone")}
              options={[initial.timeZone, ownZone()].map((value) => ({
                value,
                label: zoneName(value),
              }))}
              {...form.field("timeZone")}
            />
          )}
          <Select
            label={t("repeat.title")}
            options={[
              { value: null, label: t("repeat.never") },
              ...REPEATS.map((value) => ({
                value,
                label: describeRepeat(value, firstStart),
              })),
            ]}
            {...form.field("repeat")}
          />
          {rooms.length > 0 && (
            <Select
              label={t("form.where")}
              options={[
                { value: null, label: t("form.elsewhere"), icon: MapPinIcon },
                ...rooms.map((room) => ({
                  value: room.id,
                  label: room.name,
                  icon: channelIcon(room),
                })),
              ]}
              {...form.field("voiceChannelId")}
            />
          )}
          {!voiceChannelId && (
            <TextField label={t("form.place")} {...form.field("location")} />
          )}
          {!serverId && (
            <InviteeField sheet={sheet} {...form.field("inviteeIds")} />
          )}
          <TextField
            label={t("form.description")}
            multiline
            {...form.field("description")}
          />
          <Select
            label={t("reminder.title")}
            options={REMINDER_MINUTES.map((value) => ({
              value,
              label: describeReminder(value),
            }))}
            {...form.field("reminderMinutes")}
          />
        </Column>
      </ScrollView>
      <Divider />
      <Column px={4} py={3}>
        <SubmitButton
          form={form}
          label={t(event ? "common:save" : "event.create")}
        />
      </Column>
    </>
  );
});

/** Edits an event, or plans one in a server or, with no server, among friends. */
export function eventFormPage(
  serverId: string | null,
  event?: PlannedEvent,
): PageOptions {
  return {
    title: translate(event ? "planning:event.edit" : "planning:event.new"),
    size: "full",
    scroll: false,
    content: (sheet) => (
      <EventFormPage serverId={serverId} event={event} sheet={sheet} />
    ),
  };
}
