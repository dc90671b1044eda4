import type { Participant } from "@bandstand/protocol";
import { observer } from "mobx-react";
import { CellSignalFullIcon } from "phosphor-react-native/src/icons/CellSignalFull";
import { CellSignalLowIcon } from "phosphor-react-native/src/icons/CellSignalLow";
import { CellSignalMediumIcon } from "phosphor-react-native/src/icons/CellSignalMedium";
import { formatPercent, t } from "../../i18n";
import type { CallSession } from "../../stores/calls/CallSession";
import type { Quality } from "../../stores/calls/Meter";
import { Icon, ListRow } from "../../ui";
import { MARK } from "./Marks";

export const GRADE_LOOKS = {
  good: { glyph: CellSignalFullIcon, tone: "success" },
  fair: { glyph: CellSignalMediumIcon, tone: "warning" },
  poor: { glyph: CellSignalLowIcon, tone: "danger" },
} as const;

/** On a tile, and only when there is trouble. */
export const QualityMark = observer(function QualityMark({
  session,
  participant,
}: {
  session: CallSession;
  participant: Participant;
}) {
  const grade = session.qualityOf(participant)?.grade ?? "good";
  if (grade === "good") return null;
  return (
    <Icon
      {...MARK}
      glyph={GRADE_LOOKS[grade].glyph}
      tone="onMedia"
      label={t(`calls:quality.${grade}`)}
    />
  );
});

export function QualityRow({ grade, roundTripMs, loss }: Quality) {
  return (
    <ListRow
      icon={GRADE_LOOKS[grade].glyph}
      title={t(`calls:quality.${grade}`)}
      description={t("calls:quality.figures", {
        delay: Math.round(roundTripMs),
        loss: formatPercent(loss),
      })}
    />
  );
}
