import { wallTimeOf } from "@bandstand/protocol/schedule";
import { useRef } from "react";
import { ownZone, useTranslation } from "../../i18n";
import { Field, Row } from "../../ui";
import { TimeInput } from "./TimeInput";
import { wallMs } from "./when";

const HOUR_MS = 60 * 60 * 1000;

/** A form's field that holds a wall time, such as "2027-03-27T19:00". */
interface WallTimeBinding {
  value: string;
  onChange: (value: string) => void;
  error: string | undefined;
}

const later = (wallTime: string, ms: number): string =>
  wallTimeOf(wallMs(wallTime) + ms, "UTC");

/** The first whole hour on the user's clock that is at least this far away. */
export function wholeHourAfter(hours: number): string {
  return wallTimeOf(Date.now() + (hours + 1) * HOUR_MS, ownZone()).replace(
    /\d\d$/,
    "00",
  );
}

export function hourFrom(startsAt: string): {
  startsAt: string;
  endsAt: string;
} {
  return { startsAt, endsAt: later(startsAt, HOUR_MS) };
}

export function TimeField({
  label,
  hint,
  dateOnly,
  value,
  onChange,
  error,
}: WallTimeBinding & { label: string; hint?: string; dateOnly?: boolean }) {
  const { t } = useTranslation("planning");
  const [date = "", time = ""] = value.split("T");
  return (
    <Field label={label} hint={hint} error={error}>
      <Row wrap gap={2}>
        <TimeInput
          mode="date"
          label={t("when.dateOf", { label })}
          invalid={!!error}
          value={date}
          onChange={(picked) => onChange(`${picked}T${time}`)}
        />
        {!dateOnly && (
          <TimeInput
            mode="time"
            label={t("when.timeOf", { label })}
            invalid={!!error}
            value={time}
            onChange={(picked) => onChange(`${date}T${picked}`)}
          />
        )}
      </Row>
    </Field>
  );
}

/** A start and an end. Moving the start takes the end along. */
export function PeriodFields({
  start,
  end,
  hint,
  dateOnly,
}: {
  start: WallTimeBinding;
  end: WallTimeBinding;
  hint?: string;
  dateOnly?: boolean;
}) {
  const { t } = useTranslation("planning");
  // Remembered, because a start that is half typed gives no length.
  const lengthMs = useRef(wallMs(end.value) - wallMs(start.value));
  const moveStart = (value: string) => {
    start.onChange(value);
    if (lengthMs.current >= 0 && wallMs(value) > 0)
      end.onChange(later(value, lengthMs.current));
  };
  const moveEnd = (value: string) => {
    end.onChange(value);
    lengthMs.current = wallMs(value) - wallMs(start.value);
  };
  return (
    <>
      <TimeField
        {...start}
        label={t("when.starts")}
        dateOnly={dateOnly}
        onChange={moveStart}
      />
      <TimeField
        {...end}
        label={t("when.ends")}
        dateOnly={dateOnly}
        hint={hint}
        onChange={moveEnd}
      />
    </>
  );
}
