import { osName } from "expo-device";
import { useTranslation } from "../../i18n";
import { Chip, ListGroup, ListRow, Row } from "../../ui";
import { SettingsPage } from "./SettingsPage";

const MODIFIER = osName === "Mac OS" ? "⌘" : "Ctrl";

const GROUPS = [
  {
    place: "anywhere",
    shortcuts: [
      { does: "switcher", keys: [MODIFIER, "K"] },
      { does: "next", keys: ["Tab"] },
      { does: "close", keys: ["Esc"] },
    ],
  },
  {
    place: "writing",
    shortcuts: [
      { does: "send", keys: ["Enter"] },
      { does: "newLine", keys: ["Shift", "Enter"] },
      { does: "editLast", keys: ["↑"] },
      { does: "cancel", keys: ["Esc"] },
    ],
  },
] as const;

export function ShortcutsPage() {
  const { t } = useTranslation("shell");
  return (
    <SettingsPage>
      {GROUPS.map(({ place, shortcuts }) => (
        <ListGroup key={place} title={t(`shortcuts.${place}`)}>
          {shortcuts.map(({ does, keys }) => (
            <ListRow
              key={does}
              title={t(`shortcuts.${does}`)}
              trailing={
                <Row gap={1}>
                  {keys.map((key) => (
                    <Chip key={key} label={key} />
                  ))}
                </Row>
              }
            />
          ))}
        </ListGroup>
      ))}
    </SettingsPage>
  );
}
