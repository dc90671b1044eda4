import type { ReactNode } from "react";
import { Column, identityColor, Row } from "../../ui";

const BANNER_PT = 140;
export const BANNER_AVATAR_PT = 80;

interface Props {
  userId: string;
  avatar: ReactNode;
  /** Round buttons over the banner. */
  children?: ReactNode;
}

/** A band of the person's colour, with their picture over its lower edge. */
export function ProfileBanner({ userId, avatar, children }: Props) {
  return (
    <Column>
      <Row
        height={BANNER_PT}
        fill={identityColor(userId)}
        align="start"
        justify="end"
        p={2}
      >
        {children}
      </Row>
      <Row px={3} style={{ marginTop: -BANNER_AVATAR_PT / 2 }}>
        <Column level="raised" radius="full" p={1}>
          {avatar}
        </Column>
      </Row>
    </Column>
  );
}
