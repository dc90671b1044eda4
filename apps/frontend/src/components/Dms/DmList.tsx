import { FlashList } from "@shopify/flash-list";
import { usePathname } from "expo-router";
import { observer } from "mobx-react";
import { ChatsCircleIcon } from "phosphor-react-native/src/icons/ChatsCircle";
import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { NotePencilIcon } from "phosphor-react-native/src/icons/NotePencil";
import { UsersIcon } from "phosphor-react-native/src/icons/Users";
import type { ReactNode } from "react";
import { useProfile } from "../../contexts/profile";
import { useTranslation } from "../../i18n";
import { paths } from "../../paths";
import {
  Badge,
  Button,
  Column,
  EmptyState,
  IconButton,
  openSheet,
  Row,
  Text,
} from "../../ui";
import { SidebarRow } from "../Channels/SidebarRow";
import { ListPending } from "../Lists/ListPending";
import { KeyNotice } from "../Keys/KeyNotice";
import { CalendarShortcut } from "../Planning/mounts";
import { goTo } from "../Shell/goTo";
import { WorkFeedRow } from "../Work/mounts";
import { DmRow } from "./DmRow";
import { dmSearchPage } from "./dmSearchPage";
import { openNewMessage } from "./openNewMessage";

const Top = observer(function Top({
  pathname,
  children,
}: {
  pathname: string;
  children: ReactNode;
}) {
  const { t } = useTranslation(["dms", "friends"]);
  const count = useProfile().friends.who("pending_in").length;
  return (
    <>
      <Column px={2} pt={2} gap={2}>
        <KeyNotice />
        <Column>
          <SidebarRow
            name={t("friends:title")}
            icon={UsersIcon}
            selected={pathname === paths.friends}
            onPress={() => goTo(paths.friends)}
          >
            <Badge count={count} label={t("friends:requests", { count })} />
          </SidebarRow>
          <CalendarShortcut />
          <WorkFeedRow />
        </Column>
      </Column>
      {children}
      <Row wrap justify="end" ps={4} pe={1}>
        <Column grow shrink>
          <Text variant="overline" tone="muted" role="heading" aria-level={2}>
            {t("title")}
          </Text>
        </Column>
        <Row>
          <IconButton
            size="sm"
            icon={MagnifyingGlassIcon}
            label={t("search.all")}
            onPress={() => openSheet(dmSearchPage())}
          />
          <IconButton
            size="sm"
            icon={NotePencilIcon}
            label={t("compose.title")}
            onPress={openNewMessage}
          />
        </Row>
      </Row>
    </>
  );
});

/** The body of Home's list panel. `header` scrolls with it, above the conversations. */
export const DmList = observer(function DmList({
  header,
}: {
  header?: ReactNode;
}) {
  const { t } = useTranslation("dms");
  const { dms } = useProfile();
  const pathname = usePathname();
  return (
    <FlashList
      data={dms.all}
      extraData={pathname}
      keyExtractor={(dm) => dm.id}
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item }) => (
        <DmRow dm={item} selected={pathname === paths.dm(item.id)} />
      )}
      ListHeaderComponent={<Top pathname={pathname}>{header}</Top>}
      ListEmptyComponent={
        dms.list.isLoaded ? (
          <EmptyState
            compact
            icon={ChatsCircleIcon}
            title={t("empty.title")}
            description={t("empty.hint")}
          >
            <Button
              size="sm"
              look="tinted"
              label={t("empty.start")}
              onPress={openNewMessage}
            />
          </EmptyState>
        ) : (
          <ListPending list={dms.list} />
        )
      }
    />
  );
});
