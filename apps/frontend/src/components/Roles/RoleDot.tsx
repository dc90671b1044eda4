import { Dot, useTheme } from "../../ui";

export function RoleDot({
  color,
  size = 12,
}: {
  color: string;
  size?: number;
}) {
  const { colors } = useTheme();
  return <Dot size={size} color={color || colors.muted} />;
}
