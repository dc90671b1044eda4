import { Redirect, useLocalSearchParams } from "expo-router";
import { observer } from "mobx-react";
import { use } from "react";
import { useDevice } from "../../contexts/device";
import { ProfileContext } from "../../contexts/profile";
import { useTranslation } from "../../i18n";
import { Button } from "../../ui";
import { AuthFooter } from "./AuthFooter";
import { AuthFrame } from "./AuthFrame";
import { CredentialsForm } from "./CredentialsForm";
import { destinationOf, type Errand } from "./errand";
import { IdentityForm } from "./IdentityForm";
import { Steps } from "./Steps";

/** The account exists after the first step, so a sign-up that was left resumes at the second. */
export const SignUpScreen = observer(function SignUpScreen() {
  const { t } = useTranslation("auth");
  const errand: Errand = useLocalSearchParams();
  const device = useDevice();
  const profile = use(ProfileContext);

  if (!profile || profile.id === errand.beside) {
    return (
      <AuthFrame
        top={<Steps current="account" />}
        title={t("signUp.title")}
        subtitle={t("signUp.subtitle")}
        below={<AuthFooter errand={errand} />}
      >
        <CredentialsForm purpose="signUp" errand={errand} />
      </AuthFrame>
    );
  }
  if (profile.hasFinishedSignUp)
    return <Redirect href={destinationOf(errand)} />;
  return (
    <AuthFrame
      top={<Steps current="profile" />}
      title={t("identity.title")}
      subtitle={t("identity.subtitle")}
      below={
        <Button
          look="bare"
          intent="neutral"
          size="sm"
          self="center"
          label={t("identity.leave")}
          onPress={() => device.signOut(profile)}
        />
      }
    >
      <IdentityForm />
    </AuthFrame>
  );
});
