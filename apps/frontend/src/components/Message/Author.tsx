import { observer } from "mobx-react";
import { useProfile } from "../../contexts/profile";
import { t } from "../../i18n";
import type { Profile } from "../../stores/Profile";
import { Avatar, Text, useTheme, type TextProps } from "../../ui";

interface Who {
  userId: string;
  serverId: string | undefined;
}

export function nameOf(
  { people }: Profile,
  userId: string,
  serverId?: string,
): string {
  return people.get(userId, serverId)?.name ?? t("chat:message.someone");
}

export const AuthorAvatar = observer(function AuthorAvatar({
  userId,
  serverId,
  size,
}: Who & { size: number }) {
  const person = useProfile().people.get(userId, serverId);
  return (
    <Avatar
      id={userId}
      name={person?.name ?? ""}
      uri={person?.avatarUri}
      size={size}
    />
  );
});

export const AuthorName = observer(function AuthorName({
  userId,
  serverId,
  ...text
}: Who & TextProps) {
  const profile = useProfile();
  const { readable } = useTheme();
  const color = profile.people.get(userId, serverId)?.color;
  return (
    <Text weight="medium" color={color && readable(color)} lines={1} {...text}>
      {nameOf(profile, userId, serverId)}
    </Text>
  );
});
