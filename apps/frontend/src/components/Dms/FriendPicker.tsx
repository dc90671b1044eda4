import { FlashList } from "@shopify/flash-list";
import { observer } from "mobx-react";
import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { UsersIcon } from "phosphor-react-native/src/icons/Users";
import { useState, type ReactNode } from "react";
import { useProfile } from "../../contexts/profile";
import { useTranslation } from "../../i18n";
import { paths } from "../../paths";
import {
  Button,
  CheckboxRow,
  closeOverlays,
  Column,
  Divider,
  EmptyState,
  SearchField,
  Text,
} from "../../ui";
import { ListPending } from "../Lists/ListPending";
import { matching } from "../Friends/matching";
import { PersonAvatar } from "../Profile/PersonAvatar";
import { goTo } from "../Shell/goTo";

interface Props {
  /** How many can be chosen. */
  room: number;
  hint: string;
  /** Takes its place once no more can be chosen. */
  fullHint?: string;
  exceptIds?: string[];
  /** Stays in view below the list. */
  footer: (chosenIds: string[]) => ReactNode;
}

export const FriendPicker = observer(function FriendPicker({
  room,
  hint,
  fullHint,
  exceptIds = [],
  footer,
}: Props) {
  const { t } = useTranslation(["dms", "friends"]);
  const { friends } = useProfile();
  const [query, setQuery] = useState("");
  const [chosenIds, setChosenIds] = useState<string[]>([]);
  if (!friends.list.isLoaded) return <ListPending list={friends.list} />;

  const all = friends.who("accepted");
  const offered = all.filter(({ user }) => !exceptIds.includes(user.id));
  if (offered.length === 0) {
    const findFriends = () => {
      closeOverlays();
      goTo(paths.friends);
    };
    return (
      <EmptyState
        icon={UsersIcon}
        title={t(all.length > 0 ? "compose.allIn" : "compose.noFriends")}
      >
        <Button label={t("compose.findFriends")} onPress={findFriends} />
      </EmptyState>
    );
  }

  const isFull = chosenIds.length >= room;
  const toggle = (id: string, isChosen: boolean) =>
    setChosenIds((ids) => [
      ...ids.filter((other) => other !== id),
      ...(isChosen ? [id] : []),
    ]);
  return (
    <>
      <Column px={4} py={2} gap={2}>
        <SearchField
          label={t("friends:search")}
          value={query}
          onChange={setQuery}
        />
        <Text variant="small" tone={isFull ? "warning" : "muted"} role="status">
          {isFull ? (fullHint ?? t("compose.full")) : hint}
        </Text>
      </Column>
      <FlashList
        data={matching(offered, query)}
        extraData={chosenIds}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        keyExtractor={({ user }) => user.id}
        ListEmptyComponent={
          <EmptyState
            compact
            icon={MagnifyingGlassIcon}
            title={t("friends:noMatch")}
          />
        }
        renderItem={({ item: person }) => {
          const { id, username } = person.user;
          return (
            <CheckboxRow
              title={person.name}
              description={`@${username}`}
              leading={<PersonAvatar person={person} ground="raised" />}
              value={chosenIds.includes(id)}
              disabled={isFull && !chosenIds.includes(id)}
              onChange={(isChosen) => toggle(id, isChosen)}
            />
          );
        }}
      />
      <Divider />
      <Column px={4} py={3} gap={3}>
        {footer(chosenIds)}
      </Column>
    </>
  );
});
