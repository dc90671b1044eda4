import type { Call } from "@bandstand/protocol";
import { observer } from "mobx-react";
import { CornersOutIcon } from "phosphor-react-native/src/icons/CornersOut";
import { PhoneIcon } from "phosphor-react-native/src/icons/Phone";
import { useWindowDimensions } from "react-native";
import { useProfile } from "../../contexts/profile";
import { useTranslation } from "../../i18n";
import { Column, IconButton, Notice, useIsWide } from "../../ui";
import { Floor } from "./Floor";
import { openCallScreen } from "./openCallScreen";

const SHARE_OF_HEIGHT = 0.52;

/** Above a direct conversation: its call on a wide screen, or the way into one that is going on. */
export const DmCall = observer(function DmCall({ call }: { call: Call }) {
  const { t } = useTranslation("calls");
  const { calls, userId } = useProfile();
  const wide = useIsWide();
  const height = Math.round(useWindowDimensions().height * SHARE_OF_HEIGHT);
  const { id: callId, roomId, participants } = call;
  const session = calls.sessionIn(roomId);

  if (!session) {
    const isElsewhere = participants.some((seat) => seat.userId === userId);
    return (
      <Notice
        banner
        intent="success"
        icon={PhoneIcon}
        text={
          isElsewhere
            ? t("lobby.elsewhere")
            : t("inProgress", { count: participants.length })
        }
        action={{
          label: t(isElsewhere ? "lobby.moveHere" : "lobby.join"),
          onPress: () => calls.join({ roomId, callId }),
        }}
      />
    );
  }
  if (!wide) return null;
  return (
    <Column level="page" height={height}>
      <Floor
        session={session}
        corner={
          <IconButton
            icon={CornersOutIcon}
            size="sm"
            label={t("enlarge")}
            onPress={() => openCallScreen(session)}
          />
        }
      />
    </Column>
  );
});
