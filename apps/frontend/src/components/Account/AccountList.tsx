import { router } from "expo-router";
import { observer } from "mobx-react";
import { CaretUpDownIcon } from "phosphor-react-native/src/icons/CaretUpDown";
import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import { UserPlusIcon } from "phosphor-react-native/src/icons/UserPlus";
import { useDevice } from "../../contexts/device";
import { useProfile } from "../../contexts/profile";
import { useTranslation } from "../../i18n";
import type { Profile } from "../../stores/Profile";
import {
  Avatar,
  Badge,
  Icon,
  ListGroup,
  ListRow,
  Row,
  type Sheet,
} from "../../ui";
import { authLink } from "../Auth/errand";
import { hostLabel } from "../Auth/hostLabel";
import { waitingFor } from "../Shell/waiting";

const AVATAR_PT = 30;

/** What waits for some profiles in person: direct messages, requests and mentions. */
const WaitingBadge = observer(function WaitingBadge({
  profiles,
}: {
  profiles: Profile[];
}) {
  const { t } = useTranslation("account");
  const count = profiles
    .map(waitingFor)
    .reduce((sum, { direct, mentions }) => sum + direct + mentions, 0);
  return <Badge count={count} label={t("switcher.unread", { count })} />;
});

export const OtherAccountsBadge = observer(function OtherAccountsBadge() {
  const { profiles, active } = useDevice();
  const others = profiles.filter((profile) => profile !== active);
  if (others.length === 0) return null;
  return (
    <Row gap={1} pe={1}>
      <WaitingBadge profiles={others} />
      <Icon glyph={CaretUpDownIcon} size={14} weight="bold" tone="muted" />
    </Row>
  );
});

const AccountRow = observer(function AccountRow({
  profile,
  sheet,
}: {
  profile: Profile;
  sheet: Sheet;
}) {
  const { t } = useTranslation("account");
  const device = useDevice();
  const isActive = profile === useProfile();
  const { id, displayName, username, avatarUrl } = profile.user;
  const details = [
    username && `@${username}`,
    !profile.services.host.isFixed && hostLabel(profile.host),
  ];
  return (
    <ListRow
      title={displayName || t("switcher.unfinished")}
      description={details.filter(Boolean).join(" · ")}
      selected={isActive}
      leading={
        <Avatar
          id={id}
          name={displayName}
          uri={profile.addressOf(avatarUrl)}
          size={AVATAR_PT}
        />
      }
      trailing={
        isActive ? (
          <Icon glyph={CheckIcon} tone="brand" label={t("switcher.current")} />
        ) : (
          <WaitingBadge profiles={[profile]} />
        )
      }
      onPress={() => (isActive ? sheet.close() : device.activate(profile))}
    />
  );
});

/** The account switcher. */
export const AccountList = observer(function AccountList({
  sheet,
}: {
  sheet: Sheet;
}) {
  const { t } = useTranslation("account");
  const device = useDevice();
  const { id: beside } = useProfile();
  return (
    <ListGroup label={t("switcher.title")}>
      {device.profiles.map((profile) => (
        <AccountRow key={profile.id} profile={profile} sheet={sheet} />
      ))}
      <ListRow
        icon={UserPlusIcon}
        title={t("switcher.add")}
        onPress={() => {
          device.requireRoom();
          sheet.close();
          router.replace(authLink("signUp", { beside }));
        }}
      />
    </ListGroup>
  );
});
