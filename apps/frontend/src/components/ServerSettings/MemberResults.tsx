import { observer } from "mobx-react";
import { HourglassMediumIcon } from "phosphor-react-native/src/icons/HourglassMedium";
import { UsersIcon } from "phosphor-react-native/src/icons/Users";
import type { ReactNode } from "react";
import { useProfile } from "../../contexts/profile";
import { usePages, useServerEvent } from "../../hooks/useApi";
import { useDebounced } from "../../hooks/useDebounced";
import { useTranslation } from "../../i18n";
import type { Person } from "../../stores/people/PeopleStore";
import type { JoinedServer } from "../../stores/servers/JoinedServer";
import {
  Avatar,
  Chip,
  Column,
  EmptyState,
  Row,
  SkeletonRows,
  Tappable,
  Text,
} from "../../ui";
import { PagedList } from "../Lists/PagedList";
import { useLiveRefetch } from "../Lists/useLiveRefetch";
import { openMemberTools } from "../Moderation/MemberTools";
import { isTimedOut } from "../Roles/powers";
import { RoleChips } from "../Roles/RoleChips";

interface Props {
  server: JoinedServer;
  /** Drawn at the end of each row. */
  action?: (person: Person) => ReactNode;
}

const Result = observer(function Result({
  server,
  userId,
  action,
}: Props & { userId: string }) {
  const { t } = useTranslation("community");
  const person = useProfile().people.get(userId, server.id);
  if (!person?.member) return null;
  const { name, user, member, avatarUri } = person;
  return (
    <Row px={2}>
      <Tappable
        row
        flex
        gap={3}
        p={2}
        radius="lg"
        onPress={() => openMemberTools(server.id, person)}
      >
        <Avatar id={userId} name={name} uri={avatarUri} size={40} />
        <Row flex wrap justify="between" gap={1}>
          <Column shrink>
            <Text weight="medium" lines={1}>
              {name}
            </Text>
            <Text
              variant="caption"
              tone="muted"
              lines={1}
            >{`@${user.username}`}</Text>
          </Column>
          <Row wrap shrink gap={1}>
            {isTimedOut(member) && (
              <Chip
                icon={HourglassMediumIcon}
                intent="warning"
                label={t("timeout.active")}
              />
            )}
            <RoleChips server={server} member={member} most={2} />
          </Row>
        </Row>
      </Tappable>
      {action?.(person)}
    </Row>
  );
});

/** The members who match a search, or hold a role. */
export function MemberResults({
  search,
  roleId,
  ...row
}: Props & { search: string; roleId?: string }) {
  const { t } = useTranslation("community");
  const serverId = row.server.id;
  const q = useDebounced(search.trim().replace(/^@/, "")) || undefined;
  const query = usePages(
    "listMembers",
    { serverId, q, roleId },
    { keepPrevious: true },
  );
  const refetch = useLiveRefetch("listMembers");
  useServerEvent("member.update", ({ member }) => {
    if (member.serverId === serverId) refetch();
  });
  useServerEvent("member.remove", (event) => {
    if (event.serverId === serverId) refetch();
  });
  return (
    <PagedList
      query={query}
      itemsOf={(page) => page.users}
      renderItem={({ item }) => <Result userId={item.id} {...row} />}
      skeleton={<SkeletonRows avatar={40} />}
      empty={
        <EmptyState
          compact
          icon={UsersIcon}
          title={t(q ? "members.noMatch" : "members.noHolders")}
        />
      }
    />
  );
}
