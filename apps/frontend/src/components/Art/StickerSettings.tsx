import { ART_LIMITS, artName, type StickerPack } from "@bandstand/protocol";
import { DotsThreeIcon } from "phosphor-react-native/src/icons/DotsThree";
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { StickerIcon } from "phosphor-react-native/src/icons/Sticker";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { z } from "zod";
import { useProfile } from "../../contexts/profile";
import { t as translate, useTranslation } from "../../i18n";
import type { JoinedServer } from "../../stores/servers/JoinedServer";
import {
  Button,
  confirm,
  EmptyState,
  IconButton,
  openMenu,
  openSheet,
  Row,
  Section,
  type Anchor,
} from "../../ui";
import { NameForm } from "../Forms/NameForm";
import { Unloaded } from "../Lists/Unloaded";
import { SettingsPage } from "../Settings/SettingsPage";
import { addArt } from "./artForms";
import { ManagedGrid } from "./ManagedGrid";
import { useStickerPacks } from "./useStickerPacks";

const packForm = z.object({ name: artName });

interface NameProps {
  name: string;
  submitLabel: string;
  onSubmit: (name: string) => Promise<unknown>;
}

function askPackName(title: string, page: NameProps): void {
  openSheet({
    title,
    content: (sheet) => (
      <NameForm
        sheet={sheet}
        schema={packForm}
        label={translate("media:art.name")}
        {...page}
      />
    ),
  });
}

function PackSection({
  pack: { id: packId, name, stickers },
}: {
  pack: StickerPack;
}) {
  const { t } = useTranslation(["media", "common"]);
  const { api } = useProfile();
  const most = ART_LIMITS.stickersPerPack;

  const rename = () =>
    askPackName(t("packs.rename"), {
      name,
      submitLabel: t("common:save"),
      onSubmit: (next) => api.renameStickerPack({ packId, name: next }),
    });
  async function remove() {
    const isSure = await confirm({
      title: t("deleteQuestion", { name }),
      message: t("packs.deleteWarning"),
      confirmLabel: t("common:delete"),
      danger: true,
    });
    if (isSure) await api.deleteStickerPack({ packId });
  }
  const manage = (anchor: Anchor) =>
    openMenu({
      anchor,
      title: name,
      groups: [
        [
          { label: t("packs.rename"), icon: PencilSimpleIcon, onPress: rename },
          {
            label: t("common:delete"),
            icon: TrashIcon,
            danger: true,
            onPress: remove,
          },
        ],
      ],
    });
  const add = () =>
    addArt("sticker", (words, upload) =>
      api.createSticker({ packId, ...words }, upload),
    );

  return (
    <Section
      title={name}
      description={t("sticker.used", { used: stickers.length, most })}
      action={
        <Row wrap shrink gap={1}>
          {stickers.length < most && (
            <Button
              size="sm"
              look="tinted"
              icon={PlusIcon}
              label={t("sticker.add")}
              onPress={add}
            />
          )}
          <IconButton
            icon={DotsThreeIcon}
            label={t("manage", { name })}
            onPress={manage}
          />
        </Row>
      }
    >
      <ManagedGrid items={stickers} />
    </Section>
  );
}

function Packs({ serverId }: { serverId: string }) {
  const { t } = useTranslation(["media", "common"]);
  const { api } = useProfile();
  const query = useStickerPacks();
  if (!query.data) return <Unloaded query={query} />;

  const packs = query.data.packs.filter((pack) => pack.serverId === serverId);
  const most = ART_LIMITS.packsPerServer;
  const create = () =>
    askPackName(t("packs.create"), {
      name: "",
      submitLabel: t("common:create"),
      onSubmit: (name) => api.createStickerPack({ serverId, name }),
    });
  const add = (
    <Button icon={PlusIcon} label={t("packs.create")} onPress={create} />
  );
  if (packs.length === 0) {
    return (
      <EmptyState
        icon={StickerIcon}
        title={t("packs.noneYet")}
        description={t("packs.about")}
      >
        {add}
      </EmptyState>
    );
  }
  return (
    <>
      <Section
        title={t("packs.made", { used: packs.length, most })}
        description={t("packs.about")}
        action={packs.length < most && add}
      />
      {packs.map((pack) => (
        <PackSection key={pack.id} pack={pack} />
      ))}
    </>
  );
}

export function StickerSettings({ server }: { server: JoinedServer }) {
  return (
    <SettingsPage>
      <Packs serverId={server.id} />
    </SettingsPage>
  );
}
