import type { User } from "@bandstand/protocol";
import { observer } from "mobx-react";
import { ChatCircleIcon } from "phosphor-react-native/src/icons/ChatCircle";
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import { UserPlusIcon } from "phosphor-react-native/src/icons/UserPlus";
import { useProfile } from "../../contexts/profile";
import { useTranslation } from "../../i18n";
import { paths } from "../../paths";
import { Button, closeOverlays, Notice, Row } from "../../ui";
import { CallPersonButton } from "../Calls/CallButtons";
import { goToDmWith } from "../Friends/friendActions";
import { goTo } from "../Shell/goTo";

const QUIET = { grow: true, look: "tinted", intent: "neutral" } as const;

export const ProfileActions = observer(function ProfileActions({
  user,
}: {
  user: User;
}) {
  const { t } = useTranslation("friends");
  const profile = useProfile();
  const { friends } = profile;
  const state = friends.stateWith(user.id);

  if (user.id === profile.userId) {
    const edit = () => {
      closeOverlays();
      goTo(paths.settings("profile"));
    };
    return (
      <Button
        look="tinted"
        icon={PencilSimpleIcon}
        label={t("profile.edit")}
        onPress={edit}
      />
    );
  }
  if (state === "blocked") {
    const onPress = () => friends.setBlocked(user.id, false);
    return (
      <Notice
        intent="neutral"
        text={t("profile.blocked")}
        action={{ label: t("actions.unblock"), onPress }}
      />
    );
  }
  return (
    <Row wrap gap={2}>
      <Button
        grow
        icon={ChatCircleIcon}
        label={t("actions.message")}
        onPress={() => goToDmWith(profile, user.id).then(closeOverlays)}
      />
      <CallPersonButton {...QUIET} userId={user.id} />
      {!state && (
        <Button
          {...QUIET}
          icon={UserPlusIcon}
          label={t("actions.add")}
          onPress={() => friends.request(user.username)}
        />
      )}
      {state === "pending_in" && (
        <Button
          {...QUIET}
          intent="success"
          label={t("actions.accept")}
          onPress={() => friends.accept(user.id)}
        />
      )}
      {(state === "pending_in" || state === "pending_out") && (
        <Button
          {...QUIET}
          label={t(
            state === "pending_in" ? "actions.decline" : "actions.withdraw",
          )}
          onPress={() => friends.remove(user.id)}
        />
      )}
    </Row>
  );
});
