import { useState } from "react";
import { t } from "../../i18n";
import {
  attempt,
  Column,
  openSheet,
  Tabs,
  type Anchor,
  type Sheet,
} from "../../ui";
import type { Chat } from "../Chat/Chat.types";
import { PICKER_PAGE } from "./EmojiPicker";
import { pickerTabs } from "./pickerTabs";

function PickerPage({ chat, sheet }: { chat: Chat; sheet: Sheet }) {
  const [chosen, setChosen] = useState("emoji");
  const tabs = pickerTabs(chat, (work) => {
    sheet.close();
    // The sheet gives the focus back first, so that the field can take it.
    setTimeout(() => void attempt(work), 0);
  });
  return (
    <>
      {tabs.length > 1 && (
        <Column px={3} pt={2}>
          <Tabs
            label={t("chat:picker.open")}
            options={tabs}
            value={chosen}
            onChange={setChosen}
          />
        </Column>
      )}
      {tabs.find(({ value }) => value === chosen)?.content}
    </>
  );
}

export function openPicker(chat: Chat, anchor: Anchor): void {
  openSheet({
    ...PICKER_PAGE,
    anchor,
    label: t("chat:picker.open"),
    content: (sheet) => <PickerPage chat={chat} sheet={sheet} />,
  });
}
