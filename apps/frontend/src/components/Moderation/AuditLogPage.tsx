import { observer } from "mobx-react";
import { ClipboardTextIcon } from "phosphor-react-native/src/icons/ClipboardText";
import { FunnelIcon } from "phosphor-react-native/src/icons/Funnel";
import { useState } from "react";
import { useProfile } from "../../contexts/profile";
import { usePages, useServerEvent } from "../../hooks/useApi";
import { useTranslation } from "../../i18n";
import { Chip, EmptyState, SkeletonRows } from "../../ui";
import { ChipGroup } from "../Lists/ChipRow";
import { PagedList } from "../Lists/PagedList";
import { useLiveRefetch } from "../Lists/useLiveRefetch";
import { chooseMember } from "../ServerSettings/chooseMember";
import { ListPage } from "../ServerSettings/ListPage";
import type { ServerPageProps } from "../ServerSettings/page.types";
import { AuditRow } from "./AuditRow";

export const AuditLogPage = observer(function AuditLogPage({
  server: { id: serverId },
}: ServerPageProps) {
  const { t } = useTranslation("community");
  const { people } = useProfile();
  const [actorId, setActorId] = useState<string>();
  const query = usePages("listAuditLog", { serverId, actorId });
  const refetch = useLiveRefetch("listAuditLog");
  useServerEvent("server.update", refetch);
  useServerEvent("member.update", refetch);
  useServerEvent("member.remove", refetch);

  const actor = actorId && people.get(actorId, serverId);
  const filter = t("audit.filter");
  return (
    <ListPage
      controls={
        <ChipGroup>
          {actor ? (
            <Chip
              icon={FunnelIcon}
              intent="brand"
              label={actor.name}
              onRemove={() => setActorId(undefined)}
            />
          ) : (
            <Chip
              icon={FunnelIcon}
              label={filter}
              onPress={() => chooseMember(filter, serverId, setActorId)}
            />
          )}
        </ChipGroup>
      }
    >
      <PagedList
        role="list"
        tabIndex={0}
        query={query}
        itemsOf={(page) => page.entries}
        renderItem={({ item }) => <AuditRow serverId={serverId} entry={item} />}
        skeleton={<SkeletonRows avatar={36} />}
        empty={
          <EmptyState
            icon={ClipboardTextIcon}
            intent="neutral"
            title={t("audit.empty")}
            description={t("audit.emptyHint")}
          />
        }
      />
    </ListPage>
  );
});
