import {
  isWorkAccount,
  WORK_PROVIDERS,
  type LinkedAccount,
  type WorkProvider,
} from "@bandstand/protocol";
import { LightningIcon } from "phosphor-react-native/src/icons/Lightning";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { useTranslation } from "../../i18n";
import {
  ErrorState,
  ListGroup,
  ListRow,
  Section,
  SkeletonRows,
} from "../../ui";
import { LinkedAccountRow } from "../Integrations/LinkedAccountRow";
import type { SectionProps } from "../Integrations/section.types";
import { hostOf, PROVIDER_MARKS } from "../Work/looks";
import { useIntegrations } from "../Work/useWork";
import { IntegrationRow } from "./IntegrationRow";
import { openConnect } from "./openConnect";
import { followTitle, openFollow } from "./openFollow";
import { openWebhook } from "./openWebhook";

export function WorkToolsSection({
  accounts,
  oauthProviders,
  authorize,
}: SectionProps) {
  const { t } = useTranslation("work");
  const { data, error, isPending, refetch } = useIntegrations();
  const hasJira = oauthProviders.includes("jira");
  const connect = (provider: WorkProvider, renewing?: LinkedAccount) =>
    provider === "jira"
      ? authorize(provider)
      : openConnect({ provider, renewing });
  /** Other people's integrations come without an account. */
  const rowsOf = (accountId: string | undefined) =>
    data?.integrations
      .filter((one) => one.accountId === accountId && one.mayRemove)
      .map((one) => <IntegrationRow key={one.id} integration={one} />);

  return (
    <Section title={t("tools.title")} description={t("tools.hint")}>
      {error && <ErrorState compact error={error} onRetry={refetch} />}
      {accounts.filter(isWorkAccount).map((account) => (
        <ListGroup key={account.id} label={account.name}>
          <LinkedAccountRow
            account={account}
            icon={PROVIDER_MARKS[account.provider]}
            description={hostOf(account.address)}
            consequence={t("tools.consequence")}
            onReconnect={() => connect(account.provider, account)}
          />
          {isPending && <SkeletonRows count={1} />}
          {rowsOf(account.id)}
          {account.status === "ok" && (
            <ListRow
              icon={PlusIcon}
              title={followTitle(account)}
              onPress={() => openFollow(account)}
            />
          )}
          <ListRow
            icon={LightningIcon}
            title={t("webhook.title")}
            description={t("webhook.summary")}
            onPress={() => openWebhook(account)}
          />
        </ListGroup>
      ))}
      <ListGroup
        label={t("tools.add")}
        footer={hasJira ? undefined : t("tools.noJira")}
      >
        {WORK_PROVIDERS.filter((one) => one !== "jira" || hasJira).map(
          (provider) => (
            <ListRow
              key={provider}
              icon={PROVIDER_MARKS[provider]}
              title={t("tools.connect", { name: t(`providers.${provider}`) })}
              description={t(
                provider === "jira" ? "tools.byOAuth" : "tools.byToken",
              )}
              onPress={() => connect(provider)}
            />
          ),
        )}
      </ListGroup>
      <ListGroup title={t("tools.others")}>{rowsOf(undefined)}</ListGroup>
    </Section>
  );
}
