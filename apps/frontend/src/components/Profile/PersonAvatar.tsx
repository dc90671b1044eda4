import { observer } from "mobx-react";
import { useProfile } from "../../contexts/profile";
import type { Person } from "../../stores/people/PeopleStore";
import { Avatar, type AvatarProps } from "../../ui";

/** Someone's picture, with their presence kept live. */
export const PersonAvatar = observer(function PersonAvatar({
  person: { user, name, avatarUri },
  ...look
}: { person: Person } & Pick<AvatarProps, "size" | "ground">) {
  const { presence } = useProfile();
  return (
    <Avatar
      id={user.id}
      name={name}
      uri={avatarUri}
      presence={presence.of(user.id)}
      {...look}
    />
  );
});
