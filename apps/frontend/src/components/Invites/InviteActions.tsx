import { inviteAppLink } from "@bandstand/protocol";
import { openURL } from "expo-linking";
import { router } from "expo-router";
import { observer } from "mobx-react";
import { DeviceMobileIcon } from "phosphor-react-native/src/icons/DeviceMobile";
import { useDevice } from "../../contexts/device";
import { useTranslation } from "../../i18n";
import { paths } from "../../paths";
import type { Profile } from "../../stores/Profile";
import { Button, Column, Row } from "../../ui";
import { authLink } from "../Auth/errand";

const QUIET = { look: "bare", intent: "neutral", size: "sm" } as const;

interface Props {
  code: string;
  host: string;
  serverId: string;
}

/** Joining, or the way to an account on the invite's host and then back here. */
export const InviteActions = observer(function InviteActions({
  code,
  host,
  serverId,
}: Props) {
  const { t } = useTranslation(["shell", "auth"]);
  const device = useDevice();
  const { active } = device;
  const { isFixed } = device.services.host;
  const profile = [active, ...device.profiles].find(
    (each) => each?.host === host,
  );
  const isMember = !!profile?.servers.get(serverId);

  const namedHost = isFixed ? undefined : host;
  const errand = {
    next: paths.invite(code, namedHost),
    host: namedHost,
    beside: profile ? undefined : active?.id,
  };
  const toAuth = (screen: "signIn" | "signUp") => () =>
    router.replace(authLink(screen, errand));

  async function join({ api, servers }: Profile) {
    servers.add(await api.acceptInvite({ code }));
    router.dismissTo(paths.server(serverId));
  }

  function mainActions() {
    if (!profile) {
      return (
        <>
          <Button label={t("auth:signUp.link")} onPress={toAuth("signUp")} />
          <Button
            look="tinted"
            label={t("auth:signIn.link")}
            onPress={toAuth("signIn")}
          />
        </>
      );
    }
    const name = profile.user.displayName;
    if (profile !== active) {
      return (
        <Button
          label={t("invitation.switch", { name })}
          onPress={() => device.activate(profile)}
        />
      );
    }
    if (!profile.hasFinishedSignUp) {
      return (
        <Button label={t("invitation.finish")} onPress={toAuth("signUp")} />
      );
    }
    return (
      <Button
        label={isMember ? t("invitation.open") : t("invitation.join", { name })}
        onPress={() => join(profile)}
      />
    );
  }

  return (
    <Column gap={2}>
      {mainActions()}
      <Row wrap justify="center">
        {active && (
          <Button
            {...QUIET}
            label={t("invitation.decline")}
            onPress={() =>
              router.canGoBack() ? router.back() : router.replace(paths.home)
            }
          />
        )}
        {isFixed && (
          <Button
            {...QUIET}
            role="link"
            icon={DeviceMobileIcon}
            label={t("invitation.openApp")}
            onPress={() => openURL(inviteAppLink(host, code))}
          />
        )}
      </Row>
    </Column>
  );
});
