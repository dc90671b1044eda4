import type { DmConversation } from "@bandstand/protocol";
import { observer } from "mobx-react";
import { DotsThreeIcon } from "phosphor-react-native/src/icons/DotsThree";
import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { useWindowDimensions } from "react-native";
import { useProfile } from "../../contexts/profile";
import { useTranslation } from "../../i18n";
import { IconButton, Notice, openSheet, useIsWide } from "../../ui";
import { CallButtons } from "../Calls/CallButtons";
import { CallInDm } from "../Calls/mounts";
import { ChatHeader } from "../Chat/ChatHeader";
import { openSafetyCodes } from "../Keys/openSafetyCodes";
import { TRUST_LOOKS } from "../Keys/trustLooks";
import { PinsButton } from "../Pins/PinsButton";
import { DmAvatar } from "./DmAvatar";
import { DmDetails } from "./DmDetails";
import { dmSearchPage } from "./dmSearchPage";
import { subtitleOf, titleOf } from "./titles";

/** On a narrower phone, the name needs the room. */
const AVATAR_FROM_PT = 360;

const Actions = observer(function Actions({ dm }: { dm: DmConversation }) {
  const { t } = useTranslation("dms");
  const { dms } = useProfile();
  const wide = useIsWide();
  const others = dms.othersIn(dm);
  const trust = dms.trustIn(dm);
  const showDetails = () =>
    openSheet({
      title: t("details"),
      content: (sheet) => <DmDetails dm={dms.get(dm.id) ?? dm} sheet={sheet} />,
    });
  return (
    <>
      {others.length > 0 && <CallButtons roomId={dm.id} />}
      {others.length > 0 && (
        <IconButton
          {...TRUST_LOOKS[trust]}
          label={t(`lock.${trust}`)}
          onPress={() => openSafetyCodes(others)}
        />
      )}
      <PinsButton mayPin conversationId={dm.id} />
      {wide && (
        <IconButton
          icon={MagnifyingGlassIcon}
          label={t("search.here")}
          onPress={() => openSheet(dmSearchPage(dm.id))}
        />
      )}
      <IconButton
        icon={DotsThreeIcon}
        label={t("details")}
        onPress={showDetails}
      />
    </>
  );
});

export const DmHeader = observer(function DmHeader({
  dm,
}: {
  dm: DmConversation;
}) {
  const { t } = useTranslation(["dms", "keys"]);
  const profile = useProfile();
  const { dms, keys } = profile;
  const { width } = useWindowDimensions();
  const changed = dms
    .othersIn(dm)
    .find(({ user }) => keys.trustIn([user.id]) === "changed");
  return (
    <>
      <ChatHeader
        title={titleOf(profile, dm)}
        subtitle={subtitleOf(profile, dm)}
        leading={width >= AVATAR_FROM_PT && <DmAvatar dm={dm} size={32} />}
        actions={keys.status === "linked" && <Actions dm={dm} />}
      />
      <CallInDm roomId={dm.id} />
      {changed && (
        <Notice
          banner
          intent="warning"
          text={t("keys:safety.noLonger", { name: changed.name })}
          action={{
            label: t("notice.compare"),
            onPress: () => openSafetyCodes([changed]),
          }}
        />
      )}
    </>
  );
});
