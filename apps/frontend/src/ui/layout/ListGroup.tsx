import { Children, Fragment, isValidElement, use, type ReactNode } from "react";
import type { Role } from "react-native";
import { Card, Column, Row } from "../base/Box";
import { Text } from "../base/Text";
import { Dense } from "./density";
import { Divider } from "./Divider";

interface ListGroupProps {
  title?: string;
  /** A note under the card. */
  footer?: string;
  role?: Role;
  label?: string;
  children: ReactNode;
}

/** A card of rows with rules between them. With no rows it draws nothing. */
export function ListGroup({
  title,
  footer,
  role = "group",
  label = title,
  children,
}: ListGroupProps) {
  const dense = use(Dense);
  const rows = Children.toArray(children).filter((row) => isValidElement(row));
  if (rows.length === 0) return null;
  return (
    <Column gap={2}>
      {!!title && (
        <Column px={1}>
          <Text variant="overline" tone="muted" role="heading" aria-level={2}>
            {title}
          </Text>
        </Column>
      )}
      <Card
        role={role}
        aria-label={label}
        p={0}
        gap={0}
        clip={!dense}
        bordered={!dense}
        level={dense ? undefined : "card"}
      >
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && !dense && (
              <Column ps={4}>
                <Divider />
              </Column>
            )}
            {row}
          </Fragment>
        ))}
      </Card>
      {!!footer && (
        <Column px={1}>
          <Text variant="small" tone="muted">
            {footer}
          </Text>
        </Column>
      )}
    </Column>
  );
}

/** A titled part of a page, holding anything. */
export function Section({
  title,
  description,
  action,
  children,
}: {
  title: string;
  description?: string;
  action?: ReactNode;
  children?: ReactNode;
}) {
  return (
    <Column gap={3}>
      <Column gap={action ? 1.5 : 0.5}>
        <Row wrap justify="between" gap={2}>
          <Text weight="semibold" role="heading" aria-level={2}>
            {title}
          </Text>
          {action}
        </Row>
        {!!description && (
          <Text variant="small" tone="muted">
            {description}
          </Text>
        )}
      </Column>
      {children}
    </Column>
  );
}
