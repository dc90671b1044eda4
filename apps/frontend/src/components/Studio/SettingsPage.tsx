import { useQuery } from "@tanstack/react-query";
import { observer } from "mobx-react";
import { useProfile } from "../../contexts/profile";
import { formatNumber, useTranslation } from "../../i18n";
import { FADES_MS, PROGRAM_HEIGHTS } from "../../stores/studio/desktop/scenes";
import type { Studio } from "../../stores/studio/desktop/Studio";
import { Select } from "../../ui";

export const SettingsPage = observer(function SettingsPage({
  studio,
}: {
  studio: Studio;
}) {
  const { t } = useTranslation("studio");
  const { rtc } = useProfile().services;
  const { data: devices = [] } = useQuery({
    queryKey: ["studio-devices"],
    queryFn: rtc.listDevices,
  });
  const { setup, isBusy } = studio;
  const microphones = devices
    .filter(({ kind, id }) => kind === "microphone" && id !== "default")
    .map(({ id, label }) => ({ value: id, label }));
  return (
    <>
      <Select
        label={t("resolution.label")}
        hint={t(
          isBusy ? "settings.resolutionLocked" : "settings.resolutionHint",
        )}
        disabled={isBusy}
        options={PROGRAM_HEIGHTS.map((value) => ({
          value,
          label: t("resolution.lines", { height: value }),
        }))}
        value={setup.data.height}
        onChange={(height) => setup.change({ height })}
      />
      <Select
        label={t("settings.transition")}
        options={FADES_MS.map((value) => ({
          value,
          label:
            value === 0
              ? t("settings.cut")
              : t("settings.fade", { seconds: formatNumber(value / 1000) }),
        }))}
        value={setup.data.fadeMs}
        onChange={(fadeMs) => setup.change({ fadeMs })}
      />
      <Select
        label={t("mixer.microphone")}
        options={[
          { value: "", label: t("settings.systemDefault") },
          ...microphones,
        ]}
        value={setup.data.microphoneId}
        onChange={(microphoneId) => setup.change({ microphoneId })}
      />
    </>
  );
});
