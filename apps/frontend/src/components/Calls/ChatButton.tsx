import { observer } from "mobx-react";
import { ChatCircleIcon } from "phosphor-react-native/src/icons/ChatCircle";
import { useProfile } from "../../contexts/profile";
import { t } from "../../i18n";
import { Dot, IconButton, type Sheet } from "../../ui";
import { goTo } from "../Shell/goTo";
import { pathOf } from "./place";

/** Leaves a sheet for the room's messages. */
export const ChatButton = observer(function ChatButton({
  sheet,
  ...room
}: {
  roomId: string;
  serverId: string | undefined;
  sheet: Sheet;
}) {
  const hasNews = !!useProfile().unreads.in(room.roomId)?.count;
  return (
    <IconButton
      icon={ChatCircleIcon}
      size="sm"
      look="tinted"
      label={t("calls:chat.title")}
      badge={hasNews ? <Dot /> : undefined}
      onPress={() => {
        sheet.close();
        goTo(pathOf(room));
      }}
    />
  );
});
