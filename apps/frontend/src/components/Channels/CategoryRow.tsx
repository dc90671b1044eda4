import type { Category } from "@bandstand/protocol";
import { observer } from "mobx-react";
import { CaretDownIcon } from "phosphor-react-native/src/icons/CaretDown";
import { CaretRightIcon } from "phosphor-react-native/src/icons/CaretRight";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { useProfile } from "../../contexts/profile";
import { useTranslation } from "../../i18n";
import type { JoinedServer } from "../../stores/servers/JoinedServer";
import { Icon, IconButton, Row, Tappable, TARGET_PT, Text } from "../../ui";
import { openCategoryMenu } from "./menus";
import { openNewChannel } from "./NewChannelPage";

interface Props {
  server: JoinedServer;
  category: Category;
  collapsed: boolean;
  onToggle: (categoryId: string) => unknown;
}

export const CategoryRow = observer(function CategoryRow({
  server,
  category,
  collapsed,
  onToggle,
}: Props) {
  const { t } = useTranslation("community");
  const profile = useProfile();
  const manages = server.can("manageChannels");
  return (
    <Row pt={1}>
      <Tappable
        row
        flex
        gap={1.5}
        px={2.5}
        minHeight={TARGET_PT}
        radius="md"
        aria-expanded={!collapsed}
        onPress={() => onToggle(category.id)}
        onMenu={
          manages
            ? (anchor) => openCategoryMenu(profile, server, category, anchor)
            : undefined
        }
      >
        <Text variant="overline" tone="muted" lines={1} selectable={false}>
          {category.name}
        </Text>
        <Icon
          glyph={collapsed ? CaretRightIcon : CaretDownIcon}
          size={11}
          tone="muted"
        />
      </Tappable>
      {manages && (
        <IconButton
          icon={PlusIcon}
          size="sm"
          label={t("channel.createIn", { name: category.name })}
          onPress={() => openNewChannel(server, category)}
        />
      )}
    </Row>
  );
});
