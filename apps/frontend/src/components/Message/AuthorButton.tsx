import { observer } from "mobx-react";
import {
  StyleSheet,
  type GestureResponderEvent,
  type ViewStyle,
} from "react-native";
import { useProfile } from "../../contexts/profile";
import { t } from "../../i18n";
import { Tappable, TARGET_PT, type PressHandler } from "../../ui";
import { openProfile } from "../Profile/openProfile";
import { AuthorAvatar, nameOf } from "./Author";
import { AVATAR_PT } from "./metrics";

/** The part of the target that lies around the avatar. */
const RIM_PT = (TARGET_PT - AVATAR_PT) / 2;
const styles = StyleSheet.create({ rim: { padding: RIM_PT, margin: -RIM_PT } });

/** The `onPress` of a name in running text. */
export function profileOpener(userId: string, serverId: string | undefined) {
  return ({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) =>
    openProfile(userId, { serverId, anchor: { x: pageX, y: pageY } });
}

interface Props {
  userId: string;
  serverId: string | undefined;
  style: ViewStyle;
  onMenu: PressHandler;
}

/** An avatar that opens its owner's profile. */
export const AuthorButton = observer(function AuthorButton({
  userId,
  serverId,
  style,
  onMenu,
}: Props) {
  const name = nameOf(useProfile(), userId, serverId);
  return (
    <Tappable
      radius="full"
      style={[styles.rim, style]}
      label={t("chat:message.profileOf", { name })}
      onPress={(anchor) => openProfile(userId, { serverId, anchor })}
      onMenu={onMenu}
    >
      <AuthorAvatar userId={userId} serverId={serverId} size={AVATAR_PT} />
    </Tappable>
  );
});
