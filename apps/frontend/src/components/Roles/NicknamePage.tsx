import { nicknameForm, type Member } from "@bandstand/protocol";
import { useProfile } from "../../contexts/profile";
import { t } from "../../i18n";
import {
  openSheet,
  SubmitButton,
  TextField,
  useForm,
  type Sheet,
} from "../../ui";

function NicknamePage({ member, sheet }: { member: Member; sheet: Sheet }) {
  const { api, people } = useProfile();
  const { serverId, userId } = member;
  const form = useForm({
    schema: nicknameForm,
    initial: { nickname: member.nickname ?? "" },
    onSubmit: ({ nickname }) =>
      api.setNickname({ serverId, userId, nickname }).then(sheet.close),
  });
  return (
    <>
      <TextField
        autoFocus
        label={t("community:nickname.label")}
        hint={t("community:nickname.hint")}
        placeholder={people.peek(userId)?.user.displayName}
        onSubmitEditing={form.submit}
        {...form.field("nickname")}
      />
      <SubmitButton form={form} label={t("save")} />
    </>
  );
}

export function openNickname(member: Member) {
  openSheet({
    title: t("community:nickname.change"),
    content: (sheet) => <NicknamePage member={member} sheet={sheet} />,
  });
}
