import { MAX_GROUP_SIZE } from "@bandstand/protocol";
import { useState } from "react";
import { useProfile } from "../../contexts/profile";
import { t } from "../../i18n";
import { paths } from "../../paths";
import {
  Button,
  openSheet,
  TextField,
  useUnsavedWork,
  type Sheet,
} from "../../ui";
import { goTo } from "../Shell/goTo";
import { FriendPicker } from "./FriendPicker";

const ROOM = MAX_GROUP_SIZE - 1;

function Start({ userIds, sheet }: { userIds: string[]; sheet: Sheet }) {
  const { dms } = useProfile();
  const [name, setName] = useState("");
  const isGroup = userIds.length > 1;
  useUnsavedWork(isGroup && name !== "");

  async function start() {
    const conversationId = await dms.start(userIds, name || undefined);
    sheet.close();
    goTo(paths.dm(conversationId));
  }
  return (
    <>
      {isGroup && (
        <TextField
          label={t("dms:compose.groupName")}
          value={name}
          onChange={setName}
        />
      )}
      <Button
        label={t(isGroup ? "dms:compose.create" : "dms:compose.open")}
        disabled={userIds.length === 0}
        onPress={start}
      />
    </>
  );
}

export function openNewMessage(): void {
  openSheet({
    title: t("dms:compose.title"),
    size: "tall",
    scroll: false,
    content: (sheet) => (
      <FriendPicker
        room={ROOM}
        hint={t("dms:compose.hint", { max: ROOM })}
        footer={(userIds) => <Start userIds={userIds} sheet={sheet} />}
      />
    ),
  });
}
