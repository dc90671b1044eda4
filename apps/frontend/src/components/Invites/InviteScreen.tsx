import {
  inviteCode,
  isRefusal,
  parseHost,
  parseOrRefuse,
} from "@bandstand/protocol";
import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { GlobeSimpleIcon } from "phosphor-react-native/src/icons/GlobeSimple";
import { useDevice } from "../../contexts/device";
import { describeError, useTranslation } from "../../i18n";
import { paths } from "../../paths";
import type { Device } from "../../stores/Device";
import { Avatar, Button, Column, Notice, SkeletonRows, Text } from "../../ui";
import { AuthFrame } from "../Auth/AuthFrame";
import { hostLabel } from "../Auth/hostLabel";
import { InviteActions } from "./InviteActions";

const ICON_PT = 80;

async function preview(
  device: Device,
  code: string,
  namedHost: string | undefined,
) {
  const { initial = "", isFixed, allowsPlainHttp } = device.services.host;
  const host = isFixed
    ? initial
    : parseHost(namedHost ?? device.active?.host ?? initial, allowsPlainHttp);
  const answer = await device
    .apiFor(host)
    .previewInvite({ code: parseOrRefuse(inviteCode, code) });
  return { ...answer, host };
}

/** Where an invite leads, shown before anyone has to sign in. */
export function InviteScreen({
  code,
  namedHost,
}: {
  code: string;
  namedHost?: string;
}) {
  const { t } = useTranslation(["shell", "common"]);
  const device = useDevice();
  const { data, error, refetch } = useQuery({
    queryKey: ["previewInvite", code, namedHost],
    queryFn: () => preview(device, code, namedHost),
    gcTime: 0,
  });

  if (error) {
    const isSpent = isRefusal(
      error,
      "invite_unknown",
      "invite_expired",
      "invite_used_up",
    );
    return (
      <AuthFrame
        title={t(isSpent ? "invitation.spent" : "invitation.failed")}
        subtitle={isSpent ? t("invitation.askAgain") : undefined}
      >
        <Notice intent="danger" text={describeError(error)} />
        {!isSpent && (
          <Button label={t("common:retry")} onPress={() => refetch()} />
        )}
        <Button
          look="tinted"
          intent="neutral"
          label={t("goHome")}
          onPress={() => router.replace(paths.home)}
        />
      </AuthFrame>
    );
  }
  if (!data) {
    return (
      <AuthFrame title={t("invitation.opening")}>
        <SkeletonRows count={2} />
      </AuthFrame>
    );
  }

  const { host, server, inviter } = data;
  return (
    <AuthFrame
      title={server.name}
      subtitle={t("memberCount", { count: server.memberCount })}
      top={
        <Column align="center" gap={4}>
          <Text tone="secondary" align="center">
            {t("invitation.from", { name: inviter.displayName })}
          </Text>
          <Avatar
            shape="square"
            size={ICON_PT}
            id={server.id}
            name={server.name}
            uri={server.iconUrl && host + server.iconUrl}
          />
        </Column>
      }
    >
      {!!server.description && (
        <Text variant="small" tone="secondary" align="center">
          {server.description}
        </Text>
      )}
      {!device.services.host.isFixed && (
        <Notice
          intent="neutral"
          icon={GlobeSimpleIcon}
          title={hostLabel(host)}
          text={t("invitation.hostHint")}
        />
      )}
      <InviteActions code={code} host={host} serverId={server.id} />
    </AuthFrame>
  );
}
