export type { Anchor, PressHandler } from "./base/anchor";
export { Card, Column, Row, Surface } from "./base/Box";
export type { BoxProps } from "./base/boxStyle";
export { feel } from "./base/feel";
export { Icon, type Glyph } from "./base/Icon";
export { MotionView, type Motion } from "./base/MotionView";
export { keyProps } from "./base/pointer";
export { Tappable, type TappableProps } from "./base/Tappable";
export { Text, typeStyle, type TextProps } from "./base/Text";
export { Logo } from "./brand/Logo";
export { Button, type ButtonProps } from "./controls/Button";
export { Chip } from "./controls/Chip";
export { Field } from "./controls/Field";
export { Fab, FAB_CLEARANCE_PT, IconButton } from "./controls/IconButton";
export { Input, type InputHandle } from "./controls/Input";
export { openChoices, Select, type Choice } from "./controls/Select";
export { Tabs } from "./controls/Tabs";
export { SearchField, TextField } from "./controls/TextField";
export { CheckboxRow, RadioRow, SwitchRow } from "./controls/Toggles";
export { Arriving } from "./display/Arriving";
export { Avatar, type AvatarProps } from "./display/Avatar";
export { Badge, Dot } from "./display/Badge";
export { identityColor } from "./display/initials";
export { Notice } from "./display/Notice";
export { PresenceMark } from "./display/PresenceMark";
export { ProgressBar, Spinner } from "./display/Progress";
export { QrCode } from "./display/QrCode";
export { Skeleton, SkeletonPulse, SkeletonRows } from "./display/Skeleton";
export { EmptyState, ErrorState, OfflineState } from "./display/States";
export { SubmitButton, UnsavedBar } from "./forms/FormActions";
export { useForm, type Form } from "./forms/useForm";
export { Divider } from "./layout/Divider";
export { Header } from "./layout/Header";
export { ListGroup, Section } from "./layout/ListGroup";
export { ListRow, type ListRowProps } from "./layout/ListRow";
export { Screen } from "./layout/Screen";
export { confirm, confirmDiscard } from "./overlays/confirm";
export { openMenu, type MenuItem } from "./overlays/menu";
export {
  closeOverlays,
  openSheet,
  useUnsavedWork,
  type PageOptions,
  type Sheet,
  type SheetOptions,
} from "./overlays/sheets";
export { attempt, toast } from "./overlays/toast";
export { countOverlays, UnderOverlays } from "./overlays/UnderOverlays";
export { inkOn, withAlpha } from "./theme/contrast";
export { fontFor, MONO_FONT } from "./theme/fonts";
export { KitProvider } from "./theme/KitProvider";
export { RADII, SPACE_PT, TARGET_PT } from "./theme/metrics";
export { PALETTES, type Palette } from "./theme/palettes";
export type { Intent, Tone } from "./theme/theme";
export { useIsWide, useTheme, type Theme } from "./theme/useTheme";
