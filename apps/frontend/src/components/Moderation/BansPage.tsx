import type { Ban } from "@bandstand/protocol";
import { observer } from "mobx-react";
import { GavelIcon } from "phosphor-react-native/src/icons/Gavel";
import { useState } from "react";
import { useProfile } from "../../contexts/profile";
import { usePages, useRefetch, useServerEvent } from "../../hooks/useApi";
import { useDebounced } from "../../hooks/useDebounced";
import { formatDate, useTranslation } from "../../i18n";
import {
  Avatar,
  Button,
  confirm,
  EmptyState,
  ListRow,
  SearchField,
  SkeletonRows,
} from "../../ui";
import { PagedList } from "../Lists/PagedList";
import { useLiveRefetch } from "../Lists/useLiveRefetch";
import { ListPage } from "../ServerSettings/ListPage";
import type { ServerPageProps } from "../ServerSettings/page.types";

const BanRow = observer(function BanRow({
  serverId,
  ban: { userId, reason, createdAt },
}: {
  serverId: string;
  ban: Ban;
}) {
  const { t } = useTranslation("community");
  const { api, people } = useProfile();
  const refetch = useRefetch();
  const person = people.get(userId);
  if (!person) return null;
  const { name, user, avatarUri } = person;

  async function unban() {
    const agreed = await confirm({
      title: t("bans.question", { name }),
      message: t("bans.effect"),
      confirmLabel: t("bans.unban"),
    });
    if (!agreed) return;
    await api.unbanMember({ serverId, userId });
    await refetch("listBans");
  }

  const byline = `@${user.username} · ${formatDate(createdAt)}`;
  return (
    <ListRow
      leading={<Avatar id={userId} name={name} uri={avatarUri} size={40} />}
      title={name}
      description={reason ? `${byline}\n${reason}` : byline}
      actions={
        <Button
          size="sm"
          look="tinted"
          intent="neutral"
          label={t("bans.unban")}
          onPress={unban}
        />
      }
    />
  );
});

export function BansPage({ server: { id: serverId } }: ServerPageProps) {
  const { t } = useTranslation("community");
  const [search, setSearch] = useState("");
  const q = useDebounced(search);
  const query = usePages("listBans", { serverId, q }, { keepPrevious: true });
  useServerEvent("member.remove", useLiveRefetch("listBans"));
  return (
    <ListPage
      controls={
        <SearchField
          label={t("bans.search")}
          maxLength={100}
          value={search}
          onChange={setSearch}
        />
      }
    >
      <PagedList
        query={query}
        itemsOf={(page) => page.bans.map((ban) => ({ id: ban.userId, ban }))}
        renderItem={({ item }) => <BanRow serverId={serverId} ban={item.ban} />}
        skeleton={<SkeletonRows avatar={40} />}
        empty={
          <EmptyState
            icon={GavelIcon}
            intent="neutral"
            title={t(q ? "members.noMatch" : "bans.empty")}
            description={q ? undefined : t("bans.emptyHint")}
          />
        }
      />
    </ListPage>
  );
}
