import { Card, Column, Text, useTheme } from "../../ui";

interface Props {
  label: string;
  groups: readonly string[];
  size?: number;
}

/** A code in even columns, for reading out or copying by hand. */
export function CodeGrid({ label, groups, size = 18 }: Props) {
  const { largeText } = useTheme();
  const columns = Math.min(groups.length, largeText ? 2 : 4);
  return (
    // Both people must read it in the same order, whatever their languages.
    <Card
      row
      wrap
      gap={0}
      p={3}
      role="group"
      aria-label={label}
      style={{ direction: "ltr" }}
    >
      {groups.map((group, index) => (
        <Column key={index} center py={1} width={`${100 / columns}%`}>
          <Text variant="code" size={size}>
            {group}
          </Text>
        </Column>
      ))}
    </Card>
  );
}
