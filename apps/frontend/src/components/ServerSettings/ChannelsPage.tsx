import type { Category, Channel } from "@bandstand/protocol";
import { observer } from "mobx-react";
import { DotsThreeIcon } from "phosphor-react-native/src/icons/DotsThree";
import { FolderSimpleIcon } from "phosphor-react-native/src/icons/FolderSimple";
import { LockSimpleIcon } from "phosphor-react-native/src/icons/LockSimple";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { useState } from "react";
import { useProfile } from "../../contexts/profile";
import { useTranslation } from "../../i18n";
import type { Profile } from "../../stores/Profile";
import type { JoinedServer } from "../../stores/servers/JoinedServer";
import {
  Column,
  Icon,
  IconButton,
  ListRow,
  openMenu,
  Tabs,
  Text,
} from "../../ui";
import { openCategoryName } from "../Channels/CategoryNamePage";
import { CategoryRow } from "../Channels/CategoryRow";
import { channelIcon } from "../Channels/channelIcons";
import { isPrivate } from "../Channels/privacy";
import { categoryManagement, channelManagement } from "../Channels/menus";
import { openNewChannel } from "../Channels/NewChannelPage";
import { toggled } from "../Channels/toggled";
import { OverridesPage } from "../Roles/OverridesPage";
import type { ServerPageProps } from "./page.types";
import { SettingsPage } from "../Settings/SettingsPage";
import { SortableCard, SortableRows, type Steps } from "./SortableRows";

/** A sortable list draws every row, so a larger server starts with its categories folded. */
const MOST_CHANNELS_UNFOLDED = 60;
const TABS = ["channel", "category"] as const;

type Item = Channel | Category;
const isChannel = (item: Item): item is Channel => "type" in item;

/** The channels, under their categories' headings. */
function outline(
  { channels, categories }: JoinedServer,
  foldedIds: string[],
): Item[] {
  const inside = (id: string | null) =>
    channels.filter(({ categoryId }) => categoryId === id);
  return [
    ...inside(null),
    ...categories.flatMap((category) => [
      category,
      ...(foldedIds.includes(category.id) ? [] : inside(category.id)),
    ]),
  ];
}

function move({ api }: Profile, item: Item, before: Item[]): Promise<void> {
  const above = before.at(-1);
  if (!isChannel(item)) {
    return api.moveCategory({
      categoryId: item.id,
      afterId: above?.id ?? null,
    });
  }
  return api.moveChannel({
    channelId: item.id,
    categoryId: before.findLast((other) => !isChannel(other))?.id ?? null,
    afterId: above && isChannel(above) ? above.id : null,
  });
}

const ItemCard = observer(function ItemCard({
  server,
  item,
  steps,
}: {
  server: JoinedServer;
  item: Item;
  steps: Steps;
}) {
  const { t } = useTranslation("community");
  const profile = useProfile();
  const channel = isChannel(item) ? item : undefined;
  const movable = server.can("manageChannels", channel);
  const groups = [
    movable ? steps : [],
    ...(isChannel(item)
      ? channelManagement(profile, server, item)
      : categoryManagement(profile, server, item)),
  ];
  const hasMenu = groups.flat().some(Boolean);
  const hidden = channel && isPrivate(server.hierarchy, channel.overrides);
  return (
    <SortableCard
      mark={!movable && <Icon glyph={LockSimpleIcon} size={16} tone="muted" />}
    >
      <Column flex>
        <ListRow
          px={2}
          radius="lg"
          pe={3}
          leading={
            <Icon
              glyph={channel ? channelIcon(channel) : FolderSimpleIcon}
              size={18}
              tone="muted"
            />
          }
          title={item.name}
          value={hidden ? t("list.private") : undefined}
          trailing={hasMenu && <Icon glyph={DotsThreeIcon} tone="muted" />}
          aria-haspopup="menu"
          onPress={
            hasMenu
              ? (anchor) => openMenu({ title: item.name, anchor, groups })
              : undefined
          }
        />
      </Column>
    </SortableCard>
  );
});

const Arrangement = observer(function Arrangement({ server }: ServerPageProps) {
  const { t } = useTranslation("community");
  const profile = useProfile();
  const [tab, setTab] = useState<(typeof TABS)[number]>("channel");
  const [foldedIds, setFoldedIds] = useState(() =>
    server.channels.length > MOST_CHANNELS_UNFOLDED
      ? server.categories.map(({ id }) => id)
      : [],
  );
  const manages = server.can("manageChannels");
  const create = tab === "channel" ? openNewChannel : openCategoryName;
  return (
    <SettingsPage
      scroll={false}
      actions={
        manages && (
          <IconButton
            icon={PlusIcon}
            label={t(`${tab}.create`)}
            onPress={() => create(server)}
          />
        )
      }
    >
      <SortableRows<Item>
        key={tab}
        server={server}
        items={
          tab === "channel" ? outline(server, foldedIds) : server.categories
        }
        onMove={(item, before) => move(profile, item, before)}
        renderRow={(item, steps) =>
          tab === "channel" && !isChannel(item) ? (
            <CategoryRow
              server={server}
              category={item}
              collapsed={foldedIds.includes(item.id)}
              onToggle={(id) => setFoldedIds(toggled(foldedIds, id))}
            />
          ) : (
            <ItemCard server={server} item={item} steps={steps} />
          )
        }
        header={
          manages && (
            <Column gap={3} pb={1}>
              <Tabs
                look="segmented"
                label={t("order.label")}
                options={TABS.map((value) => ({
                  value,
                  label: t(`order.${value}.tab`),
                }))}
                value={tab}
                onChange={setTab}
              />
              <Text variant="small" tone="muted">
                {t(`order.${tab}.hint`)}
              </Text>
            </Column>
          )
        }
      />
    </SettingsPage>
  );
});

export const ChannelsPage = observer(function ChannelsPage({
  server,
  itemId,
}: ServerPageProps) {
  const channel = server.channels.find(({ id }) => id === itemId);
  return channel && server.can("manageRoles", channel) ? (
    <OverridesPage server={server} channel={channel} />
  ) : (
    <Arrangement server={server} />
  );
});
