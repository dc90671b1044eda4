import { Redirect, useLocalSearchParams } from "expo-router";
import { use } from "react";
import { ProfileContext } from "../../contexts/profile";
import { useTranslation } from "../../i18n";
import { AuthFooter } from "./AuthFooter";
import { AuthFrame } from "./AuthFrame";
import { CredentialsForm } from "./CredentialsForm";
import { destinationOf, type Errand } from "./errand";

export function SignInScreen() {
  const { t } = useTranslation("auth");
  const errand: Errand = useLocalSearchParams();
  const profile = use(ProfileContext);
  if (profile && profile.id !== errand.beside) {
    return <Redirect href={destinationOf(errand)} />;
  }
  return (
    <AuthFrame
      title={t("signIn.title")}
      subtitle={t("signIn.subtitle")}
      below={<AuthFooter errand={errand} />}
    >
      <CredentialsForm purpose="signIn" errand={errand} />
    </AuthFrame>
  );
}
