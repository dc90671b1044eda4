import { PAIRING_QR_PREFIX, pairingForm, Refusal } from "@bandstand/protocol";
import { observer } from "mobx-react";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { QrCodeIcon } from "phosphor-react-native/src/icons/QrCode";
import { t } from "../../i18n";
import type { Remote } from "../../stores/studio/phone/Remote";
import {
  Button,
  ListGroup,
  openSheet,
  SubmitButton,
  Text,
  TextField,
  useForm,
  type PageOptions,
  type Sheet,
} from "../../ui";
import { QrScanner } from "../Scanner/QrScanner";
import { LinkRow } from "./LinkRow";

interface Props {
  remote: Remote;
  sheet: Sheet;
}

function PairPage({ remote, sheet }: Props) {
  const pair = (code: string) => remote.pair(code).then(sheet.close);
  const form = useForm({
    schema: pairingForm,
    initial: { code: "" },
    keepsDraft: true,
    onSubmit: ({ code }) => pair(code),
  });
  const take = (scanned: string) => {
    if (!scanned.startsWith(PAIRING_QR_PREFIX))
      throw new Refusal("pairing_qr_foreign");
    return pair(scanned);
  };
  const title = t("studio:pair.scan");
  const scan = () =>
    sheet.push({ title, content: () => <QrScanner onScan={take} /> });
  return (
    <>
      <Text tone="secondary">{t("studio:pair.phoneHint")}</Text>
      <TextField
        label={t("studio:pair.code")}
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={form.submit}
        {...form.field("code")}
      />
      <SubmitButton form={form} label={t("studio:pair.submit")} />
      <Button look="tinted" icon={QrCodeIcon} label={title} onPress={scan} />
    </>
  );
}

export function pairPage(remote: Remote): PageOptions {
  return {
    title: t("studio:pair.withDesktop"),
    content: (sheet) => <PairPage remote={remote} sheet={sheet} />,
  };
}

const DesktopsPage = observer(function DesktopsPage({ remote, sheet }: Props) {
  return (
    <>
      <ListGroup>
        {remote.desktops?.map((link) => {
          const isChosen = link.id === remote.desktop?.id;
          return (
            <LinkRow
              key={link.id}
              link={{ ...link, state: isChosen ? remote.state : "paired" }}
              selected={isChosen}
              onPress={() => {
                remote.choose(link.id);
                sheet.close();
              }}
              onUnpair={() => remote.unpair(link.id).then(sheet.close)}
            />
          );
        })}
      </ListGroup>
      <Button
        look="tinted"
        icon={PlusIcon}
        label={t("studio:pair.anotherDesktop")}
        onPress={() => sheet.push(pairPage(remote))}
      />
    </>
  );
});

export function openDesktops(remote: Remote) {
  openSheet({
    title: t("studio:link.desktops"),
    content: (sheet) => <DesktopsPage remote={remote} sheet={sheet} />,
  });
}
