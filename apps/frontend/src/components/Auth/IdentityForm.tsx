import { displayName, pictureUrl, username } from "@bandstand/protocol";
import { AtIcon } from "phosphor-react-native/src/icons/At";
import { useRef, useState } from "react";
import { z } from "zod";
import { useDevice } from "../../contexts/device";
import { useProfile } from "../../contexts/profile";
import { useAnswer } from "../../hooks/useApi";
import { useDebounced } from "../../hooks/useDebounced";
import { describeIssue, useTranslation } from "../../i18n";
import {
  Select,
  SubmitButton,
  TextField,
  useForm,
  type InputHandle,
} from "../../ui";
import { PictureField } from "../Servers/PictureField";
import { useLanguageChoice } from "../Settings/useLanguageChoice";

const identitySchema = z.object({
  username,
  displayName,
  avatarUrl: pictureUrl.nullable(),
});

/** What to say under the username once the typing pauses. */
function useUsernameVerdict(typed: string) {
  const { t } = useTranslation(["auth", "errors"]);
  const settled = useDebounced(typed);
  const { data: name = "", error } = username.safeParse(settled);
  const { data } = useAnswer(
    "checkUsername",
    { username: name },
    { enabled: name !== "" },
  );
  if (settled !== typed) return {};

  const [issue] = error?.issues ?? [];
  // Too short is where every name starts, and no mistake yet.
  if (issue)
    return issue.code === "too_small" ? {} : { fault: describeIssue(issue) };
  if (!data) return {};
  return data.available
    ? { praise: t("identity.available", { name }) }
    : { fault: t("errors:username_taken") };
}

/** The second step of sign-up. */
export function IdentityForm() {
  const { t } = useTranslation("auth");
  const { appearance } = useDevice();
  const profile = useProfile();
  const language = useLanguageChoice();
  const nameInput = useRef<InputHandle>(null);
  const [isUploading, setIsUploading] = useState(false);
  const form = useForm({
    schema: identitySchema,
    initial: { username: "", displayName: "", avatarUrl: null },
    onSubmit: async (identity) => {
      const { theme, textScale } = appearance;
      const account = await profile.api.updateAccount({
        ...identity,
        locale: language.value,
        theme,
        textScale,
      });
      profile.setAccount(account);
      profile.link.retry();
    },
  });
  const usernameField = form.field("username");
  const { praise, fault } = useUsernameVerdict(usernameField.value);

  return (
    <>
      <PictureField
        label={t("identity.avatar")}
        id={profile.userId}
        name={form.values.displayName}
        onBusy={setIsUploading}
        {...form.field("avatarUrl")}
      />
      <TextField
        label={t("identity.username")}
        icon={AtIcon}
        hint={praise ?? t("identity.usernameHint")}
        hintTone={praise ? "success" : "muted"}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => nameInput.current?.focus()}
        {...usernameField}
        error={usernameField.error ?? fault}
      />
      <TextField
        ref={nameInput}
        label={t("identity.displayName")}
        autoComplete="name"
        enterKeyHint="done"
        onSubmitEditing={isUploading ? undefined : form.submit}
        {...form.field("displayName")}
      />
      <Select {...language} />
      <SubmitButton
        form={form}
        label={t("identity.submit")}
        disabled={isUploading}
      />
    </>
  );
}
