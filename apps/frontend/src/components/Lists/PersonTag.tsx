import { observer } from "mobx-react";
import { useProfile } from "../../contexts/profile";
import { Avatar, Row, Skeleton, Text, useTheme } from "../../ui";

const AVATAR_PT = { caption: 20, body: 24 };

/** Someone's small avatar and their name in a server. */
export const PersonTag = observer(function PersonTag({
  userId,
  serverId,
  variant = "caption",
}: {
  userId: string;
  serverId: string | undefined;
  variant?: "caption" | "body";
}) {
  const { readable, textScale } = useTheme();
  const person = useProfile().people.get(userId, serverId);
  const size = Math.round(AVATAR_PT[variant] * textScale);
  if (!person) return <Skeleton width={4 * size} height={size} />;

  const { name, avatarUri, color } = person;
  return (
    <Row gap={1.5} shrink>
      <Avatar id={userId} name={name} uri={avatarUri} size={size} />
      <Text
        variant={variant}
        weight="medium"
        tone="secondary"
        color={color && readable(color)}
        lines={1}
      >
        {name}
      </Text>
    </Row>
  );
});
