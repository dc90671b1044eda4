import { CopyIcon } from "phosphor-react-native/src/icons/Copy";
import { useProfile } from "../../contexts/profile";
import { useAnswer } from "../../hooks/useApi";
import { t as translate, useTranslation } from "../../i18n";
import {
  Button,
  Column,
  confirm,
  openSheet,
  Skeleton,
  TARGET_PT,
  Text,
} from "../../ui";
import { Unloaded } from "../Lists/Unloaded";
import { Discreet } from "../Live/Discreet";
import { copyText } from "../Markdown/copyText";

function FeedAddress() {
  const { t } = useTranslation("planning");
  const profile = useProfile();
  const query = useAnswer("getCalendarFeed", {});
  if (!query.data) {
    return (
      <Unloaded compact query={query}>
        <Skeleton height={TARGET_PT} radius="md" />
      </Unloaded>
    );
  }

  const create = async () => {
    await profile.api.createCalendarFeed();
    await query.refetch();
  };
  const revoke = async () => {
    const isSure = await confirm({
      title: t("feed.revokeQuestion"),
      message: t("feed.revokeWarning"),
      confirmLabel: t("feed.revoke"),
      danger: true,
    });
    if (!isSure) return;
    await profile.api.revokeCalendarFeed();
    await query.refetch();
  };
  const address = profile.addressOf(query.data.path);
  if (!address) return <Button label={t("feed.create")} onPress={create} />;
  return (
    <>
      <Discreet>
        <Column level="card" radius="md" bordered p={3}>
          <Text selectable variant="code">
            {address}
          </Text>
        </Column>
      </Discreet>
      <Button
        icon={CopyIcon}
        label={t("feed.copy")}
        onPress={() => copyText(address)}
      />
      <Button
        look="bare"
        intent="danger"
        label={t("feed.revoke")}
        onPress={revoke}
      />
    </>
  );
}

export function openFeed(): void {
  openSheet({
    title: translate("planning:feed.title"),
    content: () => (
      <>
        <Text variant="small" tone="secondary">
          {translate("planning:feed.hint")}
        </Text>
        <FeedAddress />
      </>
    ),
  });
}
