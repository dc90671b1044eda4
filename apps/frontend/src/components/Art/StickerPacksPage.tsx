import type { StickerPack } from "@bandstand/protocol";
import { observer } from "mobx-react";
import { useProfile } from "../../contexts/profile";
import { useRefetch } from "../../hooks/useApi";
import { useTranslation } from "../../i18n";
import { Button, Card, Column, Row, Text } from "../../ui";
import { Unloaded } from "../Lists/Unloaded";
import { ArtPicture } from "./ArtPicture";
import { useStickerPacks } from "./useStickerPacks";

const SAMPLES = 5;

const PackCard = observer(function PackCard({ pack }: { pack: StickerPack }) {
  const { t } = useTranslation(["media", "common"]);
  const { api, servers } = useProfile();
  const refetch = useRefetch();
  const { id: packId, name, added, serverId, stickers } = pack;
  const maker = serverId
    ? servers.get(serverId)?.info.name
    : t("common:appName");

  async function toggle() {
    await api.setStickerPackAdded({ packId, added: !added });
    await refetch("listStickerPacks");
  }

  return (
    <Card role="group" aria-label={name} p={3} gap={2}>
      <Row wrap justify="between" gap={2}>
        <Column shrink>
          <Text weight="semibold">{name}</Text>
          <Text variant="caption" tone="muted">
            {t("packs.summary", { count: stickers.length, maker })}
          </Text>
        </Column>
        <Button
          size="sm"
          look={added ? "tinted" : "filled"}
          intent={added ? "neutral" : "brand"}
          label={t(added ? "common:remove" : "common:add")}
          onPress={toggle}
        />
      </Row>
      <Row>
        {stickers.slice(0, SAMPLES).map((art) => (
          <Column
            key={art.id}
            width={`${100 / SAMPLES}%`}
            style={{ aspectRatio: 1 }}
          >
            <ArtPicture art={art} />
          </Column>
        ))}
      </Row>
    </Card>
  );
});

/** Every pack that the user could add to their picker. */
export const StickerPacksPage = observer(function StickerPacksPage() {
  const { t } = useTranslation("media");
  const { entitlements } = useProfile().files;
  const query = useStickerPacks();
  if (!query.data) return <Unloaded query={query} compact />;

  const packs = query.data.packs.filter(
    ({ added, stickers }) => added || stickers.length > 0,
  );
  const used = packs.filter(({ added }) => added).length;
  return (
    <>
      <Text variant="small" tone="muted">
        {t("packs.used", { used, most: entitlements.stickerPacks })}
      </Text>
      {packs.map((pack) => (
        <PackCard key={pack.id} pack={pack} />
      ))}
    </>
  );
});
