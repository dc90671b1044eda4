import { statusSchema } from "@bandstand/protocol";
import { router } from "expo-router";
import { observer } from "mobx-react";
import { GearSixIcon } from "phosphor-react-native/src/icons/GearSix";
import { useProfile } from "../../contexts/profile";
import { useTranslation } from "../../i18n";
import { paths } from "../../paths";
import {
  Avatar,
  Column,
  Divider,
  ListGroup,
  ListRow,
  openSheet,
  PresenceMark,
  RadioRow,
  Tappable,
  Text,
  useIsWide,
  type Sheet,
} from "../../ui";
import { AccountList, OtherAccountsBadge } from "../Account/AccountList";

const POPOVER_WIDTH_PT = 320;

const OwnPage = observer(function OwnPage({ sheet }: { sheet: Sheet }) {
  const { t } = useTranslation("shell");
  const { presence } = useProfile();
  const wide = useIsWide();
  const closeAnd = (act: () => unknown) => () => {
    sheet.close();
    return act();
  };
  return (
    <>
      <AccountList sheet={sheet} />
      {wide && <Divider />}
      <ListGroup role="radiogroup" label={t("status.title")}>
        {statusSchema.options.map((status) => (
          <RadioRow
            key={status}
            title={t(`status.${status}`)}
            description={
              status === "offline" ? t("status.offlineHint") : undefined
            }
            leading={
              <Column aria-hidden center width={30}>
                <PresenceMark presence={status} size={14} />
              </Column>
            }
            checked={presence.chosen === status}
            onPress={closeAnd(() => presence.choose(status))}
          />
        ))}
      </ListGroup>
      {wide && <Divider />}
      <ListGroup>
        <ListRow
          icon={GearSixIcon}
          title={t("settings.title")}
          onPress={closeAnd(() => router.navigate(paths.settings()))}
        />
      </ListGroup>
    </>
  );
});

/** The user's avatar and name, which open their accounts, status and settings. */
export const OwnRow = observer(function OwnRow() {
  const { t } = useTranslation("shell");
  const profile = useProfile();
  const { id, displayName, username, avatarUrl } = profile.user;
  return (
    <Tappable
      row
      flex
      gap={2.5}
      p={1}
      radius="md"
      label={t("dock.own", { name: displayName })}
      onPress={(anchor) =>
        openSheet({
          anchor,
          dense: true,
          width: POPOVER_WIDTH_PT,
          title: displayName,
          subtitle: `@${username}`,
          content: (sheet) => <OwnPage sheet={sheet} />,
        })
      }
    >
      <Avatar
        id={id}
        name={displayName}
        uri={profile.addressOf(avatarUrl)}
        size={40}
        presence={profile.presence.own}
        ground="floating"
      />
      {/* One line each at any text size: the dock must leave room for the list, and the sheet has both in full. */}
      <Column flex>
        <Text variant="label" weight="semibold" numberOfLines={1}>
          {displayName}
        </Text>
        <Text variant="caption" tone="muted" numberOfLines={1}>
          @{username}
        </Text>
      </Column>
      <OtherAccountsBadge />
    </Tappable>
  );
});
