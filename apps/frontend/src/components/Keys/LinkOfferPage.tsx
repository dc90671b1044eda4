import { useMutation } from "@tanstack/react-query";
import { observer } from "mobx-react";
import { HourglassIcon } from "phosphor-react-native/src/icons/Hourglass";
import { useEffect, useState } from "react";
import { useProfile } from "../../contexts/profile";
import { useTranslation } from "../../i18n";
import {
  Button,
  Column,
  EmptyState,
  ErrorState,
  QrCode,
  Text,
  toast,
  type Sheet,
} from "../../ui";
import { Discreet } from "../Live/Discreet";
import { CompareCode, Waiting } from "./CompareCode";

/** On the new device: a QR code to be scanned, or a short code to compare. */
export const LinkOfferPage = observer(function LinkOfferPage({
  sheet,
}: {
  sheet: Sheet;
}) {
  const { t } = useTranslation(["keys", "common"]);
  const { keys, lifetime } = useProfile();
  const { links, status } = keys;
  const { offer } = links;
  const { mutate: ask, error } = useMutation({ mutationFn: () => links.ask() });
  const [confirmed, setConfirmed] = useState<typeof offer>();

  useEffect(() => {
    ask();
    return () => lifetime.inBackground(links.withdraw());
  }, [ask, lifetime, links]);

  useEffect(() => {
    if (status !== "linked") return;
    toast.success(t("locked.done"));
    sheet.close();
  }, [sheet, status, t]);

  if (error) return <ErrorState compact error={error} onRetry={() => ask()} />;
  if (!offer) return <Waiting text={t("common:loading")} />;
  if (links.hasLapsed) {
    return (
      <EmptyState
        compact
        icon={HourglassIcon}
        title={t("offer.ended")}
        description={t("offer.endedHint")}
      >
        <Button look="tinted" label={t("common:retry")} onPress={() => ask()} />
      </EmptyState>
    );
  }
  if (confirmed === offer) return <Waiting text={t("offer.waiting")} />;
  if (links.code) {
    return (
      <CompareCode
        code={links.code}
        onMatch={() => links.confirm().then(() => setConfirmed(offer))}
        onDiffer={() => {
          toast.error(t("code.differWarning"));
          sheet.close();
        }}
      />
    );
  }
  return (
    <>
      <Text tone="secondary">{t("offer.steps")}</Text>
      <Discreet>
        <Column center>
          <QrCode value={offer.qrText} label={t("offer.qr")} size={240} />
        </Column>
      </Discreet>
      <Waiting text={t("offer.waiting")} />
    </>
  );
});
