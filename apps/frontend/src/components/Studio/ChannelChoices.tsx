import { foldForSearch } from "@bandstand/protocol";
import { observer } from "mobx-react";
import { HashIcon } from "phosphor-react-native/src/icons/Hash";
import { useState } from "react";
import { useProfile } from "../../contexts/profile";
import { useAnswer } from "../../hooks/useApi";
import { useTranslation } from "../../i18n";
import { EmptyState, ListGroup, ListRow, SearchField } from "../../ui";
import { Unloaded } from "../Lists/Unloaded";

const MOST_SHOWN = 30;

export interface ChosenChannel {
  id: string;
  serverId: string;
  name: string;
}

/** The text channels of all the user's servers. */
export const ChannelChoices = observer(function ChannelChoices({
  onChoose,
}: {
  onChoose: (channel: ChosenChannel) => unknown;
}) {
  const { t } = useTranslation("studio");
  const { servers } = useProfile();
  const { data, error, refetch } = useAnswer("listPlaces", {});
  const [query, setQuery] = useState("");
  if (!data) {
    return <Unloaded compact rows={3} query={{ error, refetch }} />;
  }
  const found = data.channels
    .filter(({ type }) => type === "text")
    .map((channel) => ({
      channel,
      server: servers.get(channel.serverId)?.info.name ?? "",
    }))
    .filter(({ channel, server }) =>
      foldForSearch(`#${channel.name} ${server}`).includes(
        foldForSearch(query.trim()),
      ),
    )
    .slice(0, MOST_SHOWN);
  return (
    <>
      <SearchField
        label={t("channels.search")}
        value={query}
        onChange={setQuery}
      />
      {found.length === 0 ? (
        <EmptyState
          compact
          icon={HashIcon}
          title={t("channels.none")}
          description={t("channels.noneHint")}
        />
      ) : (
        <ListGroup>
          {found.map(({ channel, server }) => (
            <ListRow
              key={channel.id}
              icon={HashIcon}
              title={channel.name}
              description={server}
              onPress={() => onChoose(channel)}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
});
