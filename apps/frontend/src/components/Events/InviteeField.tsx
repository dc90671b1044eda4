import { PLANNING_LIMITS } from "@bandstand/protocol";
import { observer } from "mobx-react";
import { UserPlusIcon } from "phosphor-react-native/src/icons/UserPlus";
import { useProfile } from "../../contexts/profile";
import { useTranslation } from "../../i18n";
import { Button, Chip, Field, type Sheet } from "../../ui";
import { FriendPicker } from "../Dms/FriendPicker";
import { ChipGroup } from "../Lists/ChipRow";

export const InviteeField = observer(function InviteeField({
  sheet,
  value,
  onChange,
  error,
}: {
  sheet: Sheet;
  value: string[];
  onChange: (userIds: string[]) => void;
  error: string | undefined;
}) {
  const { t } = useTranslation(["planning", "common"]);
  const { people, friends } = useProfile();
  const room = PLANNING_LIMITS.invitees - value.length;
  const all = friends.who("accepted");
  const choose = () =>
    sheet.push({
      title: t("form.invite"),
      size: "tall",
      scroll: false,
      content: () => (
        <FriendPicker
          room={room}
          hint={t("form.inviteHint")}
          fullHint={t("form.inviteFull")}
          exceptIds={value}
          footer={(chosenIds) => (
            <Button
              label={t("common:done")}
              onPress={() => {
                onChange([...value, ...chosenIds]);
                sheet.pop();
              }}
            />
          )}
        />
      ),
    });
  return (
    <Field
      label={t("form.invited")}
      hint={t(all.length > 0 ? "form.inviteHint" : "form.noFriends")}
      error={error}
    >
      <ChipGroup>
        {value.map((userId) => (
          <Chip
            key={userId}
            label={people.get(userId)?.name ?? "…"}
            onRemove={() => onChange(value.filter((id) => id !== userId))}
          />
        ))}
        {room > 0 && all.some(({ user }) => !value.includes(user.id)) && (
          <Chip
            intent="brand"
            icon={UserPlusIcon}
            label={t("form.invite")}
            onPress={choose}
          />
        )}
      </ChipGroup>
    </Field>
  );
});
