import { isForStreaming } from "@bandstand/protocol";
import { router } from "expo-router";
import { BroadcastIcon } from "phosphor-react-native/src/icons/Broadcast";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { useTranslation } from "../../i18n";
import { paths } from "../../paths";
import { Button, ListGroup, ListRow, Section } from "../../ui";
import { PLATFORM_ICONS } from "../Live/platforms";
import { LinkedAccountRow } from "./LinkedAccountRow";
import { openIngestForm } from "./openIngestForm";
import type { SectionProps } from "./section.types";

const BY_OAUTH = ["twitch", "youtube"] as const;

export function StreamingSection({
  accounts,
  oauthProviders,
  authorize,
}: SectionProps) {
  const { t } = useTranslation("live");
  const linked = accounts.filter(isForStreaming);
  return (
    <Section
      title={t("integrations.streaming")}
      description={t(
        linked.length > 0 ? "integrations.streamingHint" : "setup.noneHint",
      )}
      action={
        linked.length > 0 && (
          <Button
            size="sm"
            icon={BroadcastIcon}
            label={t("title")}
            onPress={() => router.dismissTo(paths.goLive)}
          />
        )
      }
    >
      <ListGroup label={t("integrations.streaming")}>
        {linked.map((account) => (
          <LinkedAccountRow
            key={account.id}
            account={account}
            icon={PLATFORM_ICONS[account.provider]}
            description={account.address ?? t(`platforms.${account.provider}`)}
            consequence={t("integrations.streamingConsequence")}
            onReconnect={() => authorize(account.provider)}
            onPress={
              account.provider === "rtmp"
                ? () => openIngestForm(account)
                : undefined
            }
          />
        ))}
      </ListGroup>
      <ListGroup label={t("setup.connect")}>
        {BY_OAUTH.filter((one) => oauthProviders.includes(one)).map(
          (platform) => (
            <ListRow
              key={platform}
              icon={PLATFORM_ICONS[platform]}
              title={t("integrations.connect", {
                name: t(`platforms.${platform}`),
              })}
              description={t("integrations.oauthHint")}
              onPress={() => authorize(platform)}
            />
          ),
        )}
        <ListRow
          icon={PlusIcon}
          title={t("ingest.add")}
          description={t("ingest.addHint")}
          onPress={() => openIngestForm()}
        />
      </ListGroup>
    </Section>
  );
}
