import { observer } from "mobx-react";
import { EyeIcon } from "phosphor-react-native/src/icons/Eye";
import { EyeSlashIcon } from "phosphor-react-native/src/icons/EyeSlash";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { useProfile } from "../../contexts/profile";
import { useTranslation } from "../../i18n";
import { keyOf, type Feeds } from "../../stores/studio/desktop/Feeds";
import type { Studio } from "../../stores/studio/desktop/Studio";
import { IconButton, Notice } from "../../ui";
import { CapturePrompt } from "../Rtc/CapturePrompt";
import { Panel, PanelHint, PanelRow } from "./Panel";
import { openAddSource, openSourceMenu, SOURCE_ICONS } from "./sourceMenus";

interface Props {
  studio: Studio;
  feeds: Feeds;
}

/** The frontmost is listed first. */
export const SourcesPanel = observer(function SourcesPanel({
  studio,
  feeds,
}: Props) {
  const { t } = useTranslation("studio");
  const { rtc } = useProfile().services;
  const { setup, downlink } = studio;
  const sources = [...(setup.scene?.sources ?? [])].reverse();
  return (
    <Panel
      title={t("sources.title")}
      action={
        <IconButton
          size="sm"
          icon={PlusIcon}
          label={t("sources.add")}
          onPress={(anchor) => openAddSource(setup, feeds, rtc, anchor)}
        />
      }
    >
      {sources.length === 0 && <PanelHint>{t("sources.none")}</PanelHint>}
      {sources.map((source) => {
        const { id, name, content, isHidden } = source;
        const isWaiting = content.kind === "phone" && !downlink.camera;
        return (
          <PanelRow
            key={id}
            name={name}
            icon={SOURCE_ICONS[content.kind]}
            detail={isWaiting ? t("sources.noPhone") : undefined}
            detailTone="warning"
            selected={id === setup.selectedId}
            onPress={() => setup.select(id)}
            onMenu={(anchor) => openSourceMenu(setup, feeds, source, anchor)}
          >
            <IconButton
              size="sm"
              icon={isHidden ? EyeSlashIcon : EyeIcon}
              label={t(isHidden ? "sources.show" : "sources.hide", { name })}
              onPress={() => setup.changeSource(id, { isHidden: !isHidden })}
            />
          </PanelRow>
        );
      })}
    </Panel>
  );
});

/** For each source on air that has no picture: why, and the way to get one. */
export const SourceNotices = observer(function SourceNotices({
  studio,
  feeds,
}: Props) {
  const { t } = useTranslation("studio");
  const shown = studio.setup.scene?.sources.filter(({ isHidden }) => !isHidden);
  return shown?.map((source) => {
    const { id, name, content } = source;
    const text = t("sources.noPicture", { name });
    const error = feeds.errors.get(keyOf(source));
    if (error)
      return (
        <CapturePrompt
          key={id}
          error={error}
          outcome={text}
          onRetry={() => feeds.start(source)}
        />
      );
    if (content.kind !== "screen" || feeds.sharing.has(keyOf(source)))
      return null;
    const action = {
      label: t("sources.share"),
      onPress: () => feeds.share(source),
    };
    return <Notice key={id} intent="warning" text={text} action={action} />;
  });
});
