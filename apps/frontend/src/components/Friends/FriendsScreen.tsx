import { observer } from "mobx-react";
import { UsersIcon } from "phosphor-react-native/src/icons/Users";
import { useState } from "react";
import { useProfile } from "../../contexts/profile";
import { useTranslation } from "../../i18n";
import { Header, Screen, Tabs, useIsWide } from "../../ui";
import { useShell } from "../Shell/useShell";
import { AddFriend } from "./AddFriend";
import { FriendList, type FriendListName } from "./FriendList";

const WIDTH_PT = 720;

export const FriendsScreen = observer(function FriendsScreen() {
  const { t } = useTranslation("friends");
  const { friends } = useProfile();
  const { showList } = useShell();
  const wide = useIsWide();
  const waiting = friends.who("pending_in").length;
  const [tab, setTab] = useState<FriendListName | "add">(
    waiting > 0 ? "pending" : "all",
  );
  return (
    <Screen
      edges={["bottom"]}
      maxWidth={WIDTH_PT}
      header={
        <Header
          title={t("title")}
          icon={UsersIcon}
          onBack={wide ? undefined : showList}
        />
      }
    >
      <Tabs
        label={t("title")}
        value={tab}
        onChange={setTab}
        options={[
          { value: "all", label: t("tabs.all") },
          { value: "online", label: t("tabs.online") },
          { value: "pending", label: t("tabs.pending"), count: waiting },
          { value: "add", label: t("tabs.add") },
        ]}
      />
      {tab === "add" ? (
        <AddFriend />
      ) : (
        <FriendList key={tab} name={tab} onAdd={() => setTab("add")} />
      )}
    </Screen>
  );
});
