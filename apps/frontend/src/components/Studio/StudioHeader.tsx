import { observer } from "mobx-react";
import { FilmSlateIcon } from "phosphor-react-native/src/icons/FilmSlate";
import { GearSixIcon } from "phosphor-react-native/src/icons/GearSix";
import { PowerIcon } from "phosphor-react-native/src/icons/Power";
import { useTranslation } from "../../i18n";
import type { Studio } from "../../stores/studio/desktop/Studio";
import {
  attempt,
  Column,
  confirm,
  Header,
  IconButton,
  openSheet,
  Tabs,
  useTheme,
} from "../../ui";
import { SettingsPage } from "./SettingsPage";

const TARGETS = ["studio", "obs"] as const;
const TABS_PT = 220;

export const StudioHeader = observer(function StudioHeader({
  studio,
  onLeave,
}: {
  studio: Studio;
  onLeave: () => void;
}) {
  const { t } = useTranslation("studio");
  const { textScale } = useTheme();
  const { setup } = studio;
  const mayInterrupt = async () =>
    !studio.isBusy ||
    confirm({
      title: t("interrupt.question"),
      message: t("interrupt.warning"),
      confirmLabel: t("interrupt.confirm"),
      danger: true,
    });
  const changeTarget = async (target: (typeof TARGETS)[number]) => {
    if (target !== setup.data.target && (await mayInterrupt()))
      setup.change({ target });
  };
  const close = async () => {
    if (!(await mayInterrupt())) return;
    onLeave();
    studio.close();
  };
  const title = t("settings.title");
  return (
    <Header
      title={t("title")}
      icon={FilmSlateIcon}
      onBack={onLeave}
      actions={
        <>
          {studio.production && (
            <IconButton
              icon={GearSixIcon}
              label={title}
              onPress={() =>
                openSheet({
                  title,
                  content: () => <SettingsPage studio={studio} />,
                })
              }
            />
          )}
          <Column px={2} width={TABS_PT * textScale}>
            <Tabs
              look="segmented"
              label={t("target.label")}
              options={TARGETS.map((value) => ({
                value,
                label: t(`target.${value}`),
              }))}
              value={setup.data.target}
              onChange={(target) => void attempt(() => changeTarget(target))}
            />
          </Column>
          <IconButton
            icon={PowerIcon}
            weight="bold"
            label={t("close")}
            onPress={close}
          />
        </>
      }
    />
  );
});
