import { observer } from "mobx-react";
import { PhoneIcon } from "phosphor-react-native/src/icons/Phone";
import { VideoCameraIcon } from "phosphor-react-native/src/icons/VideoCamera";
import { useProfile } from "../../contexts/profile";
import { useTranslation } from "../../i18n";
import { paths } from "../../paths";
import {
  Button,
  closeOverlays,
  IconButton,
  useIsWide,
  type ButtonProps,
} from "../../ui";
import { goTo } from "../Shell/goTo";

/** For a direct conversation's header. */
export const CallButtons = observer(function CallButtons({
  roomId,
}: {
  roomId: string;
}) {
  const { t } = useTranslation("calls");
  const { calls } = useProfile();
  const wide = useIsWide();
  if (calls.sessionIn(roomId)) return null;
  return (
    <>
      <IconButton
        icon={PhoneIcon}
        label={t("call")}
        onPress={() => calls.join({ roomId })}
      />
      {wide && (
        <IconButton
          icon={VideoCameraIcon}
          label={t("videoCall")}
          onPress={() => calls.join({ roomId, wishes: { camera: true } })}
        />
      )}
    </>
  );
});

export function CallPersonButton({
  userId,
  ...look
}: { userId: string } & Partial<ButtonProps>) {
  const { t } = useTranslation("calls");
  const { calls, dms } = useProfile();
  const call = async () => {
    const roomId = await dms.start([userId]);
    closeOverlays();
    goTo(paths.dm(roomId));
    await calls.join({ roomId });
  };
  return <Button {...look} icon={PhoneIcon} label={t("call")} onPress={call} />;
}
