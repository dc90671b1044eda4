import { CopyIcon } from "phosphor-react-native/src/icons/Copy";
import { useAnswer } from "../../hooks/useApi";
import { formatRelative, t as translate, useTranslation } from "../../i18n";
import {
  Column,
  Field,
  IconButton,
  Notice,
  openSheet,
  Row,
  Text,
} from "../../ui";
import { Unloaded } from "../Lists/Unloaded";
import { Discreet } from "../Live/Discreet";
import { copyText } from "../Markdown/copyText";
import type { Connection } from "./TargetPage";

const DELIVERY_INTENTS = { signed: "success", unsigned: "danger" } as const;

function ToCopy({
  label,
  action,
  text,
}: Record<"label" | "action" | "text", string>) {
  return (
    <Field label={label}>
      <Row
        role="group"
        aria-label={label}
        level="card"
        radius="md"
        bordered
        ps={3}
        py={1}
        gap={1}
      >
        <Column flex>
          <Text variant="code" selectable>
            {text}
          </Text>
        </Column>
        <IconButton
          icon={CopyIcon}
          label={action}
          onPress={() => copyText(text)}
        />
      </Row>
    </Field>
  );
}

function WebhookPage({ account }: { account: Connection }) {
  const { t } = useTranslation("work");
  const { data, error, refetch } = useAnswer("getWorkWebhook", {
    accountId: account.id,
  });
  if (!data) return <Unloaded compact query={{ error, refetch }} />;

  const { url, secret, lastDelivery: last } = data;
  const outcome = last?.isSigned ? "signed" : "unsigned";
  return (
    <>
      <Text tone="secondary">{t("webhook.intro")}</Text>
      <Text tone="secondary">{t(`webhook.steps.${account.provider}`)}</Text>
      <ToCopy
        label={t("webhook.url")}
        action={t("webhook.copyUrl")}
        text={url}
      />
      <Discreet>
        <ToCopy
          label={t("webhook.secret")}
          action={t("webhook.copySecret")}
          text={secret}
        />
      </Discreet>
      <Notice
        intent={last ? DELIVERY_INTENTS[outcome] : "neutral"}
        text={
          last
            ? t(`webhook.${outcome}`, { when: formatRelative(last.at) })
            : t("webhook.silent")
        }
        action={{ label: t("webhook.check"), onPress: () => refetch() }}
      />
    </>
  );
}

export function openWebhook(account: Connection): void {
  openSheet({
    title: translate("work:webhook.title"),
    content: () => <WebhookPage account={account} />,
  });
}
