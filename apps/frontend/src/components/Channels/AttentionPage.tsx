import type { AttentionLevel } from "@bandstand/protocol";
import { observer } from "mobx-react";
import { BellIcon } from "phosphor-react-native/src/icons/Bell";
import { BellSlashIcon } from "phosphor-react-native/src/icons/BellSlash";
import { useProfile } from "../../contexts/profile";
import { t } from "../../i18n";
import type { Profile } from "../../stores/Profile";
import { ListGroup, RadioRow, type MenuItem, type Sheet } from "../../ui";

const LEVELS = ["all", "mentions", "nothing"] as const;

interface Place {
  serverId: string;
  channelId?: string;
}

const AttentionPage = observer(function AttentionPage({
  serverId,
  channelId,
  sheet,
}: Place & { sheet: Sheet }) {
  const { api, unreads } = useProfile();
  const ofServer = unreads.attentionFor(serverId);
  const chosen = channelId ? unreads.attention[channelId] : ofServer;
  const choose = (level: AttentionLevel | null) =>
    api.setAttention({ serverId, channelId, level }).then(sheet.close);
  return (
    <ListGroup role="radiogroup" label={t("community:attention.title")}>
      {channelId !== undefined && (
        <RadioRow
          title={t("community:attention.inherit")}
          description={t(`community:attention.${ofServer}`)}
          checked={chosen === undefined}
          onPress={() => choose(null)}
        />
      )}
      {LEVELS.map((level) => (
        <RadioRow
          key={level}
          title={t(`community:attention.${level}`)}
          description={
            level === "all" ? t("community:attention.allHint") : undefined
          }
          checked={level === chosen}
          onPress={() => choose(level)}
        />
      ))}
    </ListGroup>
  );
});

export function attentionItem({ unreads }: Profile, place: Place): MenuItem {
  const level = unreads.attentionFor(place.serverId, place.channelId);
  const label = t("community:attention.title");
  return {
    label,
    description: t(`community:attention.${level}`),
    icon: level === "nothing" ? BellSlashIcon : BellIcon,
    page: {
      title: label,
      dense: true,
      content: (sheet) => <AttentionPage {...place} sheet={sheet} />,
    },
  };
}
