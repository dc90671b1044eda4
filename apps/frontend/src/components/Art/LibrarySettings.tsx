import { ART_LIMITS, type Art } from "@bandstand/protocol";
import { GifIcon } from "phosphor-react-native/src/icons/Gif";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { SmileyIcon } from "phosphor-react-native/src/icons/Smiley";
import type { ComponentProps } from "react";
import { useProfile } from "../../contexts/profile";
import { useAnswer, useServerEvent } from "../../hooks/useApi";
import { useTranslation } from "../../i18n";
import type { JoinedServer } from "../../stores/servers/JoinedServer";
import { Button, EmptyState, Section } from "../../ui";
import { Unloaded } from "../Lists/Unloaded";
import { SettingsPage } from "../Settings/SettingsPage";
import { addArt } from "./artForms";
import { ManagedGrid } from "./ManagedGrid";

const LIBRARIES = {
  emoji: { icon: SmileyIcon, most: ART_LIMITS.emojiPerServer },
  gif: { icon: GifIcon, most: ART_LIMITS.gifsPerServer },
};

interface Props extends ComponentProps<typeof Unloaded> {
  kind: keyof typeof LIBRARIES;
  items: Art[] | undefined;
  create: Parameters<typeof addArt>[1];
}

function Library({ kind, query, items, create }: Props) {
  const { t } = useTranslation("media");
  useServerEvent(
    "art.update",
    (event) => event.kind === kind && query.refetch(),
  );
  if (!items) return <Unloaded query={query} />;

  const { icon, most } = LIBRARIES[kind];
  const add = (
    <Button
      icon={PlusIcon}
      label={t(`${kind}.add`)}
      onPress={() => addArt(kind, create)}
    />
  );
  if (items.length === 0) {
    return (
      <EmptyState
        icon={icon}
        title={t(`${kind}.noneYet`)}
        description={t(`${kind}.about`)}
      >
        {add}
      </EmptyState>
    );
  }
  return (
    <Section
      title={t(`${kind}.used`, { used: items.length, most })}
      description={t(`${kind}.about`)}
      action={items.length < most && add}
    >
      <ManagedGrid items={items} />
    </Section>
  );
}

export function EmojiSettings({
  server: { id: serverId },
}: {
  server: JoinedServer;
}) {
  const { api } = useProfile();
  const query = useAnswer("listEmoji", { serverId });
  return (
    <SettingsPage>
      <Library
        kind="emoji"
        query={query}
        items={query.data?.emoji}
        create={({ name }, upload) =>
          api.createEmoji({ serverId, name }, upload)
        }
      />
    </SettingsPage>
  );
}

export function GifSettings({
  server: { id: serverId },
}: {
  server: JoinedServer;
}) {
  const { api } = useProfile();
  const query = useAnswer("listServerGifs", { serverId });
  return (
    <SettingsPage>
      <Library
        kind="gif"
        query={query}
        items={query.data?.gifs}
        create={(words, upload) =>
          api.createGif({ serverId, ...words }, upload)
        }
      />
    </SettingsPage>
  );
}
