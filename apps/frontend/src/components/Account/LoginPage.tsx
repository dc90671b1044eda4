import { observer } from "mobx-react";
import { EnvelopeSimpleIcon } from "phosphor-react-native/src/icons/EnvelopeSimple";
import { HardDrivesIcon } from "phosphor-react-native/src/icons/HardDrives";
import { IdentificationBadgeIcon } from "phosphor-react-native/src/icons/IdentificationBadge";
import { PasswordIcon } from "phosphor-react-native/src/icons/Password";
import { useProfile } from "../../contexts/profile";
import { useTranslation } from "../../i18n";
import { ListGroup, ListRow, SkeletonRows } from "../../ui";
import { hostLabel } from "../Auth/hostLabel";
import { useHostInfo } from "../Auth/useHostInfo";
import { SettingsPage } from "../Settings/SettingsPage";
import { openChangeEmail, openChangePassword } from "./loginForms";

/** How the user signs in. */
export const LoginPage = observer(function LoginPage() {
  const { t } = useTranslation(["account", "auth"]);
  const { account, host } = useProfile();
  const provider = useHostInfo(host)?.provider ?? t("provider.unnamed");
  return (
    <SettingsPage>
      {!account && <SkeletonRows count={2} />}
      {!!account?.email && (
        <ListGroup footer={t("login.notForDms")}>
          <ListRow
            icon={EnvelopeSimpleIcon}
            title={t("login.changeEmail")}
            description={account.email}
            onPress={openChangeEmail}
          />
          <ListRow
            icon={PasswordIcon}
            title={t("login.changePassword")}
            onPress={openChangePassword}
          />
        </ListGroup>
      )}
      {account?.email === null && (
        <ListGroup>
          <ListRow
            icon={IdentificationBadgeIcon}
            title={t("login.byProvider", { provider })}
            description={t("login.byProviderHint")}
          />
        </ListGroup>
      )}
      <ListGroup>
        <ListRow
          icon={HardDrivesIcon}
          title={t("auth:host")}
          description={hostLabel(host)}
        />
      </ListGroup>
    </SettingsPage>
  );
});
