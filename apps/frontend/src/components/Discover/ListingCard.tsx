import type { Listing } from "@bandstand/protocol";
import { observer } from "mobx-react";
import { useProfile } from "../../contexts/profile";
import { useTranslation } from "../../i18n";
import { paths } from "../../paths";
import {
  Avatar,
  Button,
  Chip,
  Column,
  Dot,
  Row,
  Text,
  type Intent,
} from "../../ui";
import { goTo } from "../Shell/goTo";
import { Bunting } from "./Bunting";
import { CATEGORY_ICONS, knownCategory } from "./categoryIcons";

const ICON_PT = 56;
const FRAME_PT = 4;
const FRAME_RADIUS_PT = 20;

function Count({ intent, text }: { intent: Intent; text: string }) {
  return (
    <Row gap={1.5} shrink>
      <Dot intent={intent} />
      <Text variant="caption" tone="muted">
        {text}
      </Text>
    </Row>
  );
}

const JoinButton = observer(function JoinButton({
  listing: { id, name, joinsPaused },
}: {
  listing: Listing;
}) {
  const { t } = useTranslation("boards");
  const { api, servers } = useProfile();
  const join = async () => {
    servers.add(await api.joinServer({ serverId: id }));
    goTo(paths.server(id));
  };

  if (servers.get(id)) {
    return (
      <Button
        size="sm"
        look="tinted"
        intent="neutral"
        label={t("discover.open")}
        aria-label={t("discover.openNamed", { name })}
        onPress={() => goTo(paths.server(id))}
      />
    );
  }
  if (joinsPaused)
    return <Chip intent="warning" label={t("discover.paused")} />;
  return (
    <Button
      size="sm"
      px={5}
      label={t("discover.join")}
      aria-label={t("discover.joinNamed", { name })}
      onPress={join}
    />
  );
});

export function ListingCard({ listing }: { listing: Listing }) {
  const { t } = useTranslation("boards");
  const profile = useProfile();
  const { id, name, description, memberCount, onlineCount } = listing;
  const category = knownCategory(listing.category);

  return (
    <Column
      role="article"
      aria-label={name}
      grow
      level="card"
      radius="lg"
      bordered
      clip
    >
      <Bunting id={id} />
      <Row align="start" justify="between" gap={2} px={3}>
        <Column
          level="card"
          style={{
            padding: FRAME_PT,
            borderRadius: FRAME_RADIUS_PT,
            marginTop: -ICON_PT / 2 - FRAME_PT,
          }}
        >
          <Avatar
            id={id}
            name={name}
            uri={profile.addressOf(listing.iconUrl)}
            size={ICON_PT}
            shape="square"
          />
        </Column>
        {category && (
          <Column shrink pt={2.5} pe={1}>
            <Chip
              icon={CATEGORY_ICONS[category]}
              label={t(`categories.${category}`)}
            />
          </Column>
        )}
      </Row>
      <Column grow gap={1} px={4} pt={2}>
        <Text role="heading" aria-level={2} variant="title" size={17} lines={2}>
          {name}
        </Text>
        {!!description && (
          <Text variant="small" tone="secondary" lines={3}>
            {description}
          </Text>
        )}
      </Column>
      <Row justify="between" gap={2} px={4} pt={2} pb={3} minHeight={64}>
        <Row wrap shrink style={{ columnGap: 12 }}>
          <Count
            intent="success"
            text={t("discover.online", { count: onlineCount })}
          />
          <Count
            intent="neutral"
            text={t("discover.members", { count: memberCount })}
          />
        </Row>
        {/* Keyed, so that a recycled card does not inherit another's spinner. */}
        <JoinButton key={id} listing={listing} />
      </Row>
    </Column>
  );
}
