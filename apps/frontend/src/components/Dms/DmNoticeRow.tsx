import type { Notice } from "@bandstand/client/encryption";
import { observer } from "mobx-react";
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import { ShieldWarningIcon } from "phosphor-react-native/src/icons/ShieldWarning";
import { UserMinusIcon } from "phosphor-react-native/src/icons/UserMinus";
import { UserPlusIcon } from "phosphor-react-native/src/icons/UserPlus";
import { UsersThreeIcon } from "phosphor-react-native/src/icons/UsersThree";
import { useProfile } from "../../contexts/profile";
import { useTranslation } from "../../i18n";
import { Column, Icon, Notice as NoticeCard, Row, Text } from "../../ui";
import { openSafetyCodes } from "../Keys/openSafetyCodes";

/** Lines the icon up under the avatars of message rows. */
const GUTTER_PT = 40;

const ROSTER_ICONS = {
  group: UsersThreeIcon,
  add: UserPlusIcon,
  remove: UserMinusIcon,
  leave: UserMinusIcon,
  rename: PencilSimpleIcon,
};

const KeyChange = observer(function KeyChange({ userId }: { userId: string }) {
  const { t } = useTranslation("dms");
  const profile = useProfile();
  const isMine = userId === profile.userId;
  const person = isMine ? undefined : profile.people.get(userId);
  const name = person?.name ?? t("someone");
  return (
    <Column px={4} py={2}>
      <NoticeCard
        intent="warning"
        icon={ShieldWarningIcon}
        text={
          isMine ? t("notice.ownKeyChanged") : t("notice.keyChanged", { name })
        }
        action={
          person && {
            label: t("notice.compare"),
            onPress: () => openSafetyCodes([person]),
          }
        }
      />
    </Column>
  );
});

/** A row that this device worked out from signed keys and rosters. */
export const DmNoticeRow = observer(function DmNoticeRow({
  notice,
}: {
  notice: Notice;
}) {
  const { t } = useTranslation("dms");
  const { people } = useProfile();
  if (notice.kind === "key_changed")
    return <KeyChange userId={notice.userId} />;

  const { action, authorId, userIds } = notice.change;
  if (action === "pair") return null;
  const what =
    action === "remove" && userIds.includes(authorId) ? "leave" : action;
  const nameOf = (id: string) => people.get(id)?.name ?? t("someone");
  return (
    <Row gap={3} px={4} py={2}>
      <Column center width={GUTTER_PT}>
        <Icon glyph={ROSTER_ICONS[what]} size={16} tone="muted" />
      </Column>
      <Text flex variant="small" tone="muted">
        {t(`notice.${what}`, {
          author: nameOf(authorId),
          names: userIds.map(nameOf).join(t("nameSeparator")),
        })}
      </Text>
    </Row>
  );
});
