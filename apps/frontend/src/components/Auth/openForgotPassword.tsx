import { signInForm } from "@bandstand/protocol";
import { EnvelopeSimpleIcon } from "phosphor-react-native/src/icons/EnvelopeSimple";
import { useState } from "react";
import { useDevice } from "../../contexts/device";
import { t } from "../../i18n";
import {
  Button,
  EmptyState,
  Notice,
  openSheet,
  SubmitButton,
  TextField,
  useForm,
  type Sheet,
} from "../../ui";
import { ResetNotice } from "./ResetNotice";
import { useHostInfo } from "./useHostInfo";

interface Props {
  host: string;
  email: string;
}

function ForgotPasswordPage({ host, email, sheet }: Props & { sheet: Sheet }) {
  const device = useDevice();
  const hostInfo = useHostInfo(host);
  const [sentTo, setSentTo] = useState<string>();
  const form = useForm({
    schema: signInForm.pick({ email: true }),
    initial: { email },
    onSubmit: async (values) => {
      await device.apiFor(host).requestPasswordReset(values);
      setSentTo(values.email);
    },
  });

  if (sentTo) {
    return (
      <EmptyState
        icon={EnvelopeSimpleIcon}
        title={t("account:reset.sent")}
        description={t("account:reset.sentHint", { email: sentTo })}
      >
        <Button look="tinted" label={t("done")} onPress={sheet.close} />
      </EmptyState>
    );
  }
  if (hostInfo?.sendsMail === false) {
    return (
      <>
        <Notice intent="warning" text={t("errors:mail_not_set_up")} />
        <ResetNotice />
      </>
    );
  }
  return (
    <>
      <TextField
        autoFocus
        label={t("auth:email")}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        enterKeyHint="send"
        onSubmitEditing={form.submit}
        {...form.field("email")}
      />
      <ResetNotice />
      <SubmitButton form={form} label={t("account:reset.send")} />
    </>
  );
}

export function openForgotPassword(props: Props): void {
  openSheet({
    title: t("account:reset.ask"),
    content: (sheet) => <ForgotPasswordPage {...props} sheet={sheet} />,
  });
}
