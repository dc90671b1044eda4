import { inviteLink, type Invite } from "@bandstand/protocol";
import { CopyIcon } from "phosphor-react-native/src/icons/Copy";
import { ShareNetworkIcon } from "phosphor-react-native/src/icons/ShareNetwork";
import { Platform, Share } from "react-native";
import { useProfile } from "../../contexts/profile";
import { useTranslation } from "../../i18n";
import { Button, Column, QrCode, Row, Text } from "../../ui";
import { Discreet } from "../Live/Discreet";
import { copyInvite } from "./copyInvite";
import { describeTerms } from "./terms";

const QR_PT = 168;

/** One invite, in each form that it can be handed over in. */
export function InviteTicket({ invite }: { invite: Invite }) {
  const { t } = useTranslation(["shell", "common"]);
  const { code } = invite;
  const link = inviteLink(useProfile().host, code);
  return (
    <Column gap={4}>
      <Discreet>
        <Column align="center" gap={3}>
          <QrCode value={link} label={t("invites.qr")} size={QR_PT} />
          <Column gap={1} width="100%">
            <Text selectable tone="secondary" align="center">
              {link.slice(0, -code.length)}
              <Text weight="semibold" tone="brand">
                {code}
              </Text>
            </Text>
            <Text variant="caption" tone="muted" align="center">
              {describeTerms(invite)}
            </Text>
          </Column>
        </Column>
      </Discreet>
      <Row wrap gap={2}>
        <Button
          grow
          icon={CopyIcon}
          label={t("invites.copyLink")}
          onPress={() => copyInvite(link)}
        />
        <Button
          grow
          look="tinted"
          label={t("invites.copyCode")}
          onPress={() => copyInvite(code)}
        />
        {Platform.OS !== "web" && (
          <Button
            grow
            look="tinted"
            icon={ShareNetworkIcon}
            label={t("common:share")}
            onPress={() => Share.share({ message: link })}
          />
        )}
      </Row>
    </Column>
  );
}
