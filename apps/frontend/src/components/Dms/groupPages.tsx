import {
  groupName,
  MAX_GROUP_SIZE,
  type DmConversation,
} from "@bandstand/protocol";
import { z } from "zod";
import { useProfile } from "../../contexts/profile";
import { t } from "../../i18n";
import type { Profile } from "../../stores/Profile";
import { Button, type PageOptions, type Sheet } from "../../ui";
import { NameForm } from "../Forms/NameForm";
import { FriendPicker } from "./FriendPicker";

const renameForm = z.object({ name: groupName });

function Rename({ dm, sheet }: { dm: DmConversation; sheet: Sheet }) {
  const { dms, keys } = useProfile();
  return (
    <NameForm
      sheet={sheet}
      schema={renameForm}
      label={t("dms:group.name")}
      hint={t("dms:group.nameHint")}
      name={dms.nameOf(dm)}
      onSubmit={async (name) => {
        const { groups } = await keys.ready();
        if (name !== dms.nameOf(dm)) await groups.rename(dm.id, name);
      }}
    />
  );
}

export function renamePage(dm: DmConversation): PageOptions {
  return {
    title: t("dms:group.rename"),
    content: (sheet) => <Rename dm={dm} sheet={sheet} />,
  };
}

export function addPeoplePage(
  { keys }: Profile,
  dm: DmConversation,
): PageOptions {
  const room = MAX_GROUP_SIZE - dm.memberIds.length;
  return {
    title: t("dms:group.add"),
    size: "tall",
    scroll: false,
    content: (sheet) => (
      <FriendPicker
        room={room}
        hint={t("dms:group.room", { count: room })}
        exceptIds={dm.memberIds}
        footer={(userIds) => (
          <Button
            label={t("dms:group.addSubmit")}
            disabled={userIds.length === 0}
            onPress={async () => {
              await (await keys.ready()).groups.add(dm.id, userIds);
              sheet.pop();
            }}
          />
        )}
      />
    ),
  };
}
