import {
  accountChanges,
  countCharacters,
  LIMITS,
  type Account,
} from "@bandstand/protocol";
import { observer } from "mobx-react";
import { useProfile } from "../../contexts/profile";
import { useTranslation } from "../../i18n";
import { OfflineState, TextField, toast, UnsavedBar, useForm } from "../../ui";
import { PictureField } from "../Servers/PictureField";
import { SettingsPage } from "../Settings/SettingsPage";

const profileForm = accountChanges
  .pick({ displayName: true, username: true, bio: true, avatarUrl: true })
  .required();

function ProfileForm({ account }: { account: Account }) {
  const { t } = useTranslation("friends");
  const profile = useProfile();
  const { id, displayName, username, bio, avatarUrl } = account;
  const form = useForm({
    schema: profileForm,
    initial: { displayName, username, bio, avatarUrl },
    onSubmit: async (changes) => {
      profile.setAccount(await profile.api.updateAccount(changes));
      toast.success(t("profile.saved"));
    },
  });
  return (
    <SettingsPage footer={<UnsavedBar form={form} />}>
      <PictureField
        label={t("profile.picture")}
        id={id}
        name={form.values.displayName}
        {...form.field("avatarUrl")}
      />
      <TextField
        label={t("profile.displayName")}
        {...form.field("displayName")}
      />
      <TextField
        label={t("profile.username")}
        hint={t("profile.usernameHint")}
        autoCapitalize="none"
        autoCorrect={false}
        {...form.field("username")}
      />
      <TextField
        multiline
        label={t("profile.bio")}
        hint={t("profile.bioCount", {
          used: countCharacters(form.values.bio),
          max: LIMITS.bioLength.max,
        })}
        {...form.field("bio")}
      />
    </SettingsPage>
  );
}

export const EditProfile = observer(function EditProfile() {
  const { account } = useProfile();
  if (account) return <ProfileForm account={account} />;
  return (
    <SettingsPage>
      <OfflineState />
    </SettingsPage>
  );
});
