import type { DmConversation } from "@bandstand/protocol";
import { observer } from "mobx-react";
import { UserIcon } from "phosphor-react-native/src/icons/User";
import { UsersThreeIcon } from "phosphor-react-native/src/icons/UsersThree";
import { useProfile } from "../../contexts/profile";
import { Column, Icon, identityColor } from "../../ui";
import { PersonAvatar } from "../Profile/PersonAvatar";

export const DmAvatar = observer(function DmAvatar({
  dm,
  size,
}: {
  dm: DmConversation;
  size: number;
}) {
  const [other] = useProfile().dms.othersIn(dm);
  if (other && !dm.isGroup) return <PersonAvatar person={other} size={size} />;
  return (
    <Column
      center
      width={size}
      height={size}
      radius="full"
      fill={identityColor(dm.id)}
    >
      <Icon
        glyph={dm.isGroup ? UsersThreeIcon : UserIcon}
        size={size / 2}
        tone="onMedia"
      />
    </Column>
  );
});
