import { emailChange, passwordChange } from "@bandstand/protocol";
import { useRef } from "react";
import { useProfile } from "../../contexts/profile";
import { t } from "../../i18n";
import {
  openSheet,
  SubmitButton,
  Text,
  TextField,
  toast,
  useForm,
  type InputHandle,
  type Sheet,
} from "../../ui";

const FIRST_FIELD = {
  autoFocus: true,
  enterKeyHint: "next",
  submitBehavior: "submit",
} as const;

function EmailPage({ sheet }: { sheet: Sheet }) {
  const { api } = useProfile();
  const second = useRef<InputHandle>(null);
  const form = useForm({
    schema: emailChange,
    initial: { email: "", password: "" },
    onSubmit: async (change) => {
      await api.changeEmail(change);
      sheet.close();
      toast.success(t("account:login.emailChanged"));
    },
  });
  return (
    <>
      <TextField
        label={t("account:login.newEmail")}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        onSubmitEditing={() => second.current?.focus()}
        {...FIRST_FIELD}
        {...form.field("email")}
      />
      <TextField
        ref={second}
        secret
        label={t("account:login.currentPassword")}
        autoComplete="current-password"
        onSubmitEditing={form.submit}
        {...form.field("password")}
      />
      <SubmitButton form={form} label={t("save")} />
    </>
  );
}

function PasswordPage({ sheet }: { sheet: Sheet }) {
  const { api } = useProfile();
  const second = useRef<InputHandle>(null);
  const form = useForm({
    schema: passwordChange,
    initial: { password: "", newPassword: "" },
    onSubmit: async (change) => {
      await api.changePassword(change);
      sheet.close();
      toast.success(t("account:login.passwordChanged"));
    },
  });
  return (
    <>
      <TextField
        secret
        label={t("account:login.currentPassword")}
        autoComplete="current-password"
        onSubmitEditing={() => second.current?.focus()}
        {...FIRST_FIELD}
        {...form.field("password")}
      />
      <TextField
        ref={second}
        secret
        label={t("account:login.newPassword")}
        hint={t("auth:passwordHint")}
        autoComplete="new-password"
        onSubmitEditing={form.submit}
        {...form.field("newPassword")}
      />
      <Text variant="small" tone="muted">
        {t("account:login.signsOthersOut")}
      </Text>
      <SubmitButton form={form} label={t("save")} />
    </>
  );
}

export function openChangeEmail(): void {
  openSheet({
    title: t("account:login.changeEmail"),
    content: (sheet) => <EmailPage sheet={sheet} />,
  });
}

export function openChangePassword(): void {
  openSheet({
    title: t("account:login.changePassword"),
    content: (sheet) => <PasswordPage sheet={sheet} />,
  });
}
