import { FlashList } from "@shopify/flash-list";
import { observer } from "mobx-react";
import { HourglassIcon } from "phosphor-react-native/src/icons/Hourglass";
import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { MoonIcon } from "phosphor-react-native/src/icons/Moon";
import { UsersIcon } from "phosphor-react-native/src/icons/Users";
import { useState } from "react";
import { useProfile } from "../../contexts/profile";
import { useTranslation } from "../../i18n";
import { Button, Column, EmptyState, SearchField, Text } from "../../ui";
import { FriendRow } from "./FriendRow";
import { ListPending } from "../Lists/ListPending";
import { matching } from "./matching";

const LISTS = {
  all: { icon: UsersIcon, states: ["accepted", "blocked"] },
  online: { icon: MoonIcon, states: ["accepted"] },
  pending: { icon: HourglassIcon, states: ["pending_in", "pending_out"] },
} as const;

export type FriendListName = keyof typeof LISTS;

interface Props {
  name: FriendListName;
  onAdd: () => void;
}

export const FriendList = observer(function FriendList({ name, onAdd }: Props) {
  const { t } = useTranslation("friends");
  const { friends, presence } = useProfile();
  const [query, setQuery] = useState("");
  if (!friends.list.isLoaded) return <ListPending list={friends.list} />;

  const isShown = (userId: string) =>
    name !== "online" || (presence.of(userId) ?? "offline") !== "offline";
  const rows = LISTS[name].states.flatMap((state) => {
    const people = matching(friends.who(state), query).filter(({ user }) =>
      isShown(user.id),
    );
    const heading = t(`sections.${state}`, { count: people.length });
    return people.length > 0 ? [heading, ...people] : [];
  });

  if (rows.length === 0 && !query) {
    return (
      <EmptyState
        icon={LISTS[name].icon}
        title={t(`empty.${name}`)}
        description={t(`empty.${name}Hint`)}
      >
        {name !== "online" && <Button label={t("add.title")} onPress={onAdd} />}
      </EmptyState>
    );
  }
  return (
    <>
      <Column px={4} pt={3}>
        <SearchField label={t("search")} value={query} onChange={setQuery} />
      </Column>
      <FlashList
        data={rows}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        keyExtractor={(row) => (typeof row === "string" ? row : row.user.id)}
        getItemType={(row) => typeof row}
        ListEmptyComponent={
          <EmptyState compact icon={MagnifyingGlassIcon} title={t("noMatch")} />
        }
        renderItem={({ item }) =>
          typeof item === "string" ? (
            <Column px={4} pt={4} pb={1}>
              <Text
                variant="overline"
                tone="muted"
                role="heading"
                aria-level={2}
              >
                {item}
              </Text>
            </Column>
          ) : (
            <FriendRow person={item} />
          )
        }
      />
    </>
  );
});
