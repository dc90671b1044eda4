import { foldForSearch } from "@bandstand/protocol";
import { FlashList } from "@shopify/flash-list";
import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { useState } from "react";
import { useAnswer } from "../../hooks/useApi";
import { t as translate, useTranslation } from "../../i18n";
import {
  Button,
  CheckboxRow,
  Column,
  EmptyState,
  openSheet,
  SearchField,
  type Sheet,
} from "../../ui";
import { toggled } from "../Channels/toggled";
import { Unloaded } from "../Lists/Unloaded";
import { TargetPage, type Connection } from "./TargetPage";

/** A path or an address, which may name something that the list does not hold. */
const NAMES_A_PROJECT = /^\S+\/\S+$/;

function ProjectsPage({
  account,
  sheet,
}: {
  account: Connection;
  sheet: Sheet;
}) {
  const { t } = useTranslation(["work", "common"]);
  const { data, error, refetch } = useAnswer("listWorkProjects", {
    accountId: account.id,
  });
  const [text, setText] = useState("");
  const [chosen, setChosen] = useState<string[]>([]);

  const typed = text.trim();
  const listed = data?.projects ?? [];
  const matches = listed.filter(({ path, about }) =>
    foldForSearch(`${path} ${about}`).includes(foldForSearch(typed)),
  );
  const unlisted = [
    ...new Set([...(NAMES_A_PROJECT.test(typed) ? [typed] : []), ...chosen]),
  ]
    .filter((path) => !listed.some((project) => project.path === path))
    .map((path) => ({ path, about: t("follow.typed") }));

  const pending = <Unloaded compact query={{ error, refetch }} />;
  const goOn = () =>
    sheet.push({
      title: t("follow.where"),
      size: "tall",
      content: () => (
        <TargetPage account={account} projects={chosen} sheet={sheet} />
      ),
    });
  return (
    <>
      <Column px={4} py={2}>
        <SearchField
          label={t("follow.search")}
          maxLength={500}
          value={text}
          onChange={setText}
        />
      </Column>
      <FlashList
        data={[...matches, ...unlisted]}
        extraData={chosen}
        keyExtractor={({ path }) => path}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item: { path, about } }) => (
          <CheckboxRow
            title={path}
            description={about}
            value={chosen.includes(path)}
            onChange={() => setChosen(toggled(chosen, path))}
          />
        )}
        ListEmptyComponent={
          data ? (
            <EmptyState
              compact
              icon={MagnifyingGlassIcon}
              title={t("follow.none")}
              description={t("follow.noneHint")}
            />
          ) : (
            pending
          )
        }
      />
      <Column p={4}>
        <Button
          label={
            chosen.length > 0
              ? t("follow.continue", { count: chosen.length })
              : t("common:continue")
          }
          disabled={chosen.length === 0}
          onPress={goOn}
        />
      </Column>
    </>
  );
}

export function followTitle({ provider }: Connection): string {
  return translate(
    provider === "jira" ? "work:follow.projects" : "work:follow.repositories",
  );
}

export function openFollow(account: Connection): void {
  openSheet({
    title: followTitle(account),
    size: "tall",
    scroll: false,
    content: (sheet) => <ProjectsPage account={account} sheet={sheet} />,
  });
}
