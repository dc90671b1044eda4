import { HourglassIcon } from "phosphor-react-native/src/icons/Hourglass";
import { LockKeyIcon } from "phosphor-react-native/src/icons/LockKey";
import { ShieldWarningIcon } from "phosphor-react-native/src/icons/ShieldWarning";
import { useTranslation } from "../../i18n";
import type { ShownMessage } from "../../stores/conversations/Courier";
import { Icon, Row, Text } from "../../ui";

const LOOKS = {
  waiting: { glyph: HourglassIcon, tone: "muted" },
  no_key: { glyph: LockKeyIcon, tone: "muted" },
  unverifiable: { glyph: ShieldWarningIcon, tone: "warning" },
} as const;

/** Stands in for the body of a direct message that did not open. */
export function UnreadablePart({
  message: { unreadable },
}: {
  message: ShownMessage;
}) {
  const { t } = useTranslation("dms");
  if (!unreadable) return null;
  return (
    <Row gap={1.5} py={0.5}>
      <Icon size={16} {...LOOKS[unreadable]} />
      <Text flex italic variant="small" tone={LOOKS[unreadable].tone}>
        {t(`unreadable.${unreadable}`)}
      </Text>
    </Row>
  );
}
