import { observer } from "mobx-react";
import { DotsThreeIcon } from "phosphor-react-native/src/icons/DotsThree";
import { UserCheckIcon } from "phosphor-react-native/src/icons/UserCheck";
import { XIcon } from "phosphor-react-native/src/icons/X";
import { ScrollView } from "react-native";
import { useProfile } from "../../contexts/profile";
import { useAnswer } from "../../hooks/useApi";
import { useTranslation } from "../../i18n";
import { paths } from "../../paths";
import {
  Avatar,
  Chip,
  closeOverlays,
  Column,
  IconButton,
  ListGroup,
  ListRow,
  Row,
  Text,
  type Sheet,
} from "../../ui";
import { openPersonMenu } from "../Friends/friendActions";
import { Unloaded } from "../Lists/Unloaded";
import { MemberTools } from "../Moderation/MemberTools";
import { goTo } from "../Shell/goTo";
import { PersonAvatar } from "./PersonAvatar";
import { ProfileActions } from "./ProfileActions";
import { BANNER_AVATAR_PT, ProfileBanner } from "./ProfileBanner";
import { QuickMessage } from "./QuickMessage";

const About = observer(function About({ userId }: { userId: string }) {
  const { t } = useTranslation("friends");
  const profile = useProfile();
  const { data, error, refetch } = useAnswer("getProfile", { userId });
  if (!data) {
    return <Unloaded compact rows={2} query={{ error, refetch }} />;
  }

  const mutualIds = userId === profile.userId ? [] : data.mutualServerIds;
  const servers = mutualIds.flatMap(
    (id) => profile.servers.get(id)?.info ?? [],
  );
  return (
    <>
      {!!data.bio && (
        <ListGroup title={t("profile.about")}>
          <Column px={4} py={3}>
            <Text selectable>{data.bio}</Text>
          </Column>
        </ListGroup>
      )}
      <ListGroup title={t("profile.mutualServers")}>
        {servers.map(({ id, name, iconUrl }) => (
          <ListRow
            key={id}
            title={name}
            leading={
              <Avatar
                shape="square"
                size={30}
                id={id}
                name={name}
                uri={profile.addressOf(iconUrl)}
              />
            }
            onPress={() => {
              closeOverlays();
              goTo(paths.server(id));
            }}
          />
        ))}
      </ListGroup>
    </>
  );
});

interface Props {
  userId: string;
  serverId?: string;
  sheet: Sheet;
}

export const ProfilePage = observer(function ProfilePage({
  userId,
  serverId,
  sheet,
}: Props) {
  const { t } = useTranslation(["friends", "common"]);
  const profile = useProfile();
  const person = profile.people.get(userId, serverId);
  const isFriend = profile.friends.stateWith(userId) === "accepted";
  const details = (
    <>
      <ProfileBanner
        userId={userId}
        avatar={
          person && (
            <PersonAvatar
              person={person}
              size={BANNER_AVATAR_PT}
              ground="raised"
            />
          )
        }
      >
        {person && userId !== profile.userId && (
          <IconButton
            onMedia
            size="sm"
            icon={DotsThreeIcon}
            label={t("actions.moreNamed", { name: person.name })}
            onPress={(anchor) => openPersonMenu(profile, person.user, anchor)}
          />
        )}
        <IconButton
          onMedia
          size="sm"
          icon={XIcon}
          label={t("common:close")}
          onPress={sheet.close}
        />
      </ProfileBanner>
      <Column p={4} pt={2} gap={4}>
        {person && (
          <>
            <Row wrap justify="between" gap={2}>
              <Column shrink>
                <Text variant="title" size={20} role="heading">
                  {person.name}
                </Text>
                <Text variant="small" tone="muted" selectable>
                  @{person.user.username}
                </Text>
              </Column>
              {isFriend && (
                <Chip
                  intent="success"
                  icon={UserCheckIcon}
                  label={t("profile.friend")}
                />
              )}
            </Row>
            <ProfileActions user={person.user} />
          </>
        )}
        <About userId={userId} />
        {!!serverId && (
          <MemberTools
            serverId={serverId}
            userId={userId}
            onRemoved={sheet.close}
          />
        )}
      </Column>
    </>
  );
  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
      >
        {details}
      </ScrollView>
      {person && isFriend && profile.keys.status === "linked" && (
        <QuickMessage userId={userId} name={person.name} />
      )}
    </>
  );
});
