import { isRefusal, passwordChange } from "@bandstand/protocol";
import { Redirect, router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useDevice } from "../../contexts/device";
import { useTranslation } from "../../i18n";
import { paths } from "../../paths";
import { Button, SubmitButton, TextField, toast, useForm } from "../../ui";
import { AuthFrame } from "./AuthFrame";
import { authLink } from "./errand";
import { openForgotPassword } from "./openForgotPassword";
import { ResetNotice } from "./ResetNotice";

/** Where a reset link leads. It is a page of the host's, so on a phone it opens in the browser. */
export function ResetPasswordScreen() {
  const { t } = useTranslation(["account", "auth", "errors"]);
  const { token = "" } = useLocalSearchParams<{ token?: string }>();
  const device = useDevice();
  const { initial: host = "", isFixed } = device.services.host;
  const [isDead, setIsDead] = useState(token === "");
  const form = useForm({
    schema: passwordChange.pick({ newPassword: true }),
    initial: { newPassword: "" },
    onSubmit: async ({ newPassword }) => {
      try {
        const { userId } = await device
          .apiFor(host)
          .resetPassword({ token, newPassword });
        const signedOut = device.profiles.find(
          (profile) => profile.userId === userId,
        );
        if (signedOut) await device.lapse(signedOut);
      } catch (error) {
        if (!isRefusal(error, "reset_link_invalid")) throw error;
        setIsDead(true);
        return;
      }
      router.replace(authLink("signIn", { beside: device.active?.id }));
      toast.success(t("reset.done"));
    },
  });

  if (!isFixed) return <Redirect href={paths.home} />;
  if (isDead) {
    return (
      <AuthFrame
        title={t("reset.dead")}
        subtitle={t("errors:reset_link_invalid")}
      >
        <Button
          label={t("reset.again")}
          onPress={() => openForgotPassword({ host, email: "" })}
        />
      </AuthFrame>
    );
  }
  return (
    <AuthFrame title={t("reset.title")} subtitle={t("reset.subtitle")}>
      <TextField
        secret
        autoFocus
        label={t("login.newPassword")}
        hint={t("auth:passwordHint")}
        autoComplete="new-password"
        enterKeyHint="go"
        onSubmitEditing={form.submit}
        {...form.field("newPassword")}
      />
      <ResetNotice />
      <SubmitButton form={form} label={t("reset.submit")} />
    </AuthFrame>
  );
}
