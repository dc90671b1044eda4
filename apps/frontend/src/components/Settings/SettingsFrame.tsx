import { router, useIsFocused } from "expo-router";
import { Suspense, type ReactNode } from "react";
import { paths } from "../../paths";
import {
  Header,
  ListGroup,
  ListRow,
  Screen,
  SkeletonRows,
  useIsWide,
} from "../../ui";
import { DocumentTitle } from "../Shell/DocumentTitle";
import { Pane } from "../Shell/Pane";
import { useWhereabouts } from "../Shell/useWhereabouts";
import { SettingsDialog } from "./SettingsDialog";
import { PageHeading, SettingsPage } from "./SettingsPage";
import type { SettingsEntry, SettingsGroup } from "./settings.types";

interface Props {
  title: string;
  groups: SettingsGroup[];
  /** From the address. Without one, phones show the index and wide screens the first page. */
  pageId: string | undefined;
  pathOf: (pageId?: string) => string;
  /** Whose settings these are, above the index. */
  summary?: ReactNode;
}

/** A table of pages: a stack on phones, and a dialog with a sidebar on wide screens. */
export function SettingsFrame({
  title,
  groups,
  pageId,
  pathOf,
  summary,
}: Props) {
  const wide = useIsWide();
  const isFocused = useIsFocused();
  const whereabouts = useWhereabouts();
  const sections = groups
    .map((group) => ({
      ...group,
      entries: group.entries.filter((entry) => !!entry),
    }))
    .filter(({ entries }) => entries.length > 0);
  const pages = sections
    .flatMap(({ entries }) => entries)
    .filter((entry) => "render" in entry);
  const page =
    pages.find(({ id }) => id === pageId) ?? (wide ? pages[0] : undefined);

  const close = () => router.dismissTo(whereabouts.last.path ?? paths.home);
  const choose = (entry: SettingsEntry) => {
    if ("onPress" in entry) return entry.onPress();
    if (entry !== page) router[wide ? "replace" : "navigate"](pathOf(entry.id));
    return undefined;
  };
  const exit = wide
    ? { onClose: close }
    : { onBack: () => router.dismissTo(pathOf()) };
  const content = page && (
    <PageHeading key={page.id} value={{ title: page.title, ...exit }}>
      <Suspense
        fallback={
          <SettingsPage>
            <SkeletonRows />
          </SettingsPage>
        }
      >
        {page.render()}
      </Suspense>
    </PageHeading>
  );

  return (
    <Pane isActive={isFocused} isCovered={!isFocused} onEscape={close}>
      <DocumentTitle parts={[page?.title, title]} />
      {wide ? (
        <SettingsDialog
          title={title}
          summary={summary}
          sections={sections}
          selectedId={page?.id}
          onChoose={choose}
          onClose={close}
        >
          {content}
        </SettingsDialog>
      ) : (
        (content ?? (
          <Screen scroll header={<Header title={title} onClose={close} />}>
            {summary}
            {sections.map((section, index) => (
              <ListGroup key={index} title={section.title}>
                {section.entries.map((entry) => (
                  <ListRow
                    key={entry.id}
                    icon={entry.icon}
                    title={entry.title}
                    value={entry.value}
                    danger={entry.danger}
                    onPress={() => choose(entry)}
                  />
                ))}
              </ListGroup>
            ))}
          </Screen>
        ))
      )}
    </Pane>
  );
}
