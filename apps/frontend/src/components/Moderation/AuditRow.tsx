import { allows, PERMISSION_NAMES, type AuditEntry } from "@bandstand/protocol";
import { observer } from "mobx-react";
import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import { XIcon } from "phosphor-react-native/src/icons/X";
import { useProfile } from "../../contexts/profile";
import { formatMessageTime, useTranslation } from "../../i18n";
import { Avatar, Chip, Column, Icon, Row, Text } from "../../ui";
import { formatSpan } from "./spans";

/** Marks where the actor comes in a sentence. No stored name can hold it. */
const ACTOR = "\0";

const SIDES = [
  { side: "granted", icon: CheckIcon, intent: "success" },
  { side: "withheld", icon: XIcon, intent: "danger" },
] as const;

function PermissionChanges({ action, details }: AuditEntry) {
  const { t } = useTranslation("community");
  const wording = action === "overrideSet" ? "here" : "name";
  if (!details.granted && !details.withheld) return null;
  return (
    <Row wrap gap={1} py={0.5}>
      {SIDES.flatMap(({ side, icon, intent }) =>
        PERMISSION_NAMES.filter((name) => allows(details[side] ?? 0, name)).map(
          (name) => (
            <Chip
              key={name}
              intent={intent}
              leading={
                <Icon
                  glyph={icon}
                  size={12}
                  tone={intent}
                  label={t(`audit.${side}`)}
                />
              }
              label={t(`permissions.${name}.${wording}`)}
            />
          ),
        ),
      )}
    </Row>
  );
}

export const AuditRow = observer(function AuditRow({
  serverId,
  entry,
}: {
  serverId: string;
  entry: AuditEntry;
}) {
  const { t } = useTranslation("community");
  const { people } = useProfile();
  const { action, actorId, targetId, details, createdAt } = entry;
  const { name, role, formerName, reason, seconds = 0 } = details;
  const [actor, target] = [actorId, targetId].map((id) =>
    id ? people.get(id, serverId) : undefined,
  );
  const words = {
    actor: actor?.name ?? t("audit.someone"),
    target: target?.name ?? t("audit.aMember"),
    channel: entry.hidden ? t("audit.hiddenChannel") : `#${name ?? ""}`,
    name,
    role: role ?? t("audit.aRole"),
    span: formatSpan(seconds),
  };
  const [opening, rest] = t(`audit.actions.${action}`, {
    ...words,
    actor: ACTOR,
  }).split(ACTOR);
  const notes = [
    formerName && t("audit.formerly", { name: formerName }),
    seconds > 0 && action === "memberBanned" && t("audit.removed", words),
    seconds > 0 && action === "slowModeSet" && t("audit.wait", words),
    reason && t("audit.reason", { reason }),
  ].filter(Boolean);
  return (
    <Row role="listitem" align="start" gap={3} px={4} py={2.5}>
      <Avatar
        id={actorId ?? serverId}
        name={words.actor}
        uri={actor?.avatarUri}
        size={36}
      />
      <Column flex gap={0.5}>
        <Text variant="small">
          {opening}
          <Text variant="small" weight="semibold">
            {words.actor}
          </Text>
          {rest}
        </Text>
        {notes.length > 0 && (
          <Text variant="small" tone="secondary">
            {notes.join("\n")}
          </Text>
        )}
        <PermissionChanges {...entry} />
        <Text variant="caption" tone="muted">
          {formatMessageTime(createdAt)}
        </Text>
      </Column>
    </Row>
  );
});
