import { observer } from "mobx-react";
import { UsersIcon } from "phosphor-react-native/src/icons/Users";
import { useState } from "react";
import { useProfile } from "../../contexts/profile";
import { usePages } from "../../hooks/useApi";
import { useDebounced } from "../../hooks/useDebounced";
import { useTranslation } from "../../i18n";
import {
  Avatar,
  Column,
  EmptyState,
  RadioRow,
  SearchField,
  SkeletonRows,
  type PageOptions,
} from "../../ui";
import { PagedList } from "./PagedList";

interface Props {
  serverId: string;
  value: string | null;
  /** What choosing no one is called. Without it, that is not offered. */
  noneLabel?: string;
  /** Someone who is not offered. */
  exceptId?: string;
  onChange: (userId: string | null) => void;
}

const MemberChoice = observer(function MemberChoice({
  userId,
  serverId,
  value,
  onChange,
}: Props & { userId: string }) {
  const person = useProfile().people.get(userId, serverId);
  if (!person) return null;
  const { name, user, avatarUri } = person;
  return (
    <RadioRow
      title={name}
      description={`@${user.username}`}
      leading={<Avatar id={userId} name={name} uri={avatarUri} />}
      checked={userId === value}
      onPress={() => onChange(userId)}
    />
  );
});

function MemberChoices(props: Props) {
  const { serverId, value, noneLabel, exceptId, onChange } = props;
  const { t } = useTranslation("boards");
  const [text, setText] = useState("");
  const q = useDebounced(text.trim().replace(/^@/, "")) || undefined;
  const query = usePages(
    "listMembers",
    { serverId, q },
    { keepPrevious: true },
  );
  return (
    <>
      <Column px={4} py={2}>
        <SearchField
          label={t("members.find")}
          maxLength={100}
          value={text}
          onChange={setText}
        />
      </Column>
      <PagedList
        compact
        query={query}
        itemsOf={(page) => page.users.filter(({ id }) => id !== exceptId)}
        renderItem={({ item }) => <MemberChoice userId={item.id} {...props} />}
        ListHeaderComponent={
          q || !noneLabel ? null : (
            <RadioRow
              title={noneLabel}
              checked={value === null}
              onPress={() => onChange(null)}
            />
          )
        }
        skeleton={<SkeletonRows avatar={36} />}
        empty={
          <EmptyState compact icon={UsersIcon} title={t("members.none")} />
        }
      />
    </>
  );
}

/** A sheet's page for choosing one member of a server, or no one. */
export function memberChoicesPage(title: string, props: Props): PageOptions {
  return {
    title,
    size: "tall",
    scroll: false,
    content: (sheet) => (
      <MemberChoices
        {...props}
        onChange={(userId) => {
          sheet.pop();
          props.onChange(userId);
        }}
      />
    ),
  };
}
