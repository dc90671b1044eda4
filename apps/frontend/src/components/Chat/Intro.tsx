import type { ReactNode } from "react";
import { Column, Icon, Text, type Glyph } from "../../ui";

const DISC_PT = 64;

interface Props {
  icon?: Glyph;
  /** In place of the icon, such as an avatar. */
  leading?: ReactNode;
  title: string;
  description?: string;
  children?: ReactNode;
}

/** The start of a conversation's history. */
export function Intro({ icon, leading, title, description, children }: Props) {
  return (
    <Column align="start" gap={2} px={4} pt={8} pb={3}>
      {leading}
      {icon && (
        <Column
          center
          width={DISC_PT}
          height={DISC_PT}
          radius="full"
          tint="brand"
        >
          <Icon glyph={icon} size={32} tone="brand" />
        </Column>
      )}
      <Column self="stretch" gap={1} pt={1}>
        <Text variant="heading" weight="bold">
          {title}
        </Text>
        {!!description && <Text tone="muted">{description}</Text>}
      </Column>
      {children}
    </Column>
  );
}
