import { useMutation } from "@tanstack/react-query";
import { observer } from "mobx-react";
import { BrowsersIcon } from "phosphor-react-native/src/icons/Browsers";
import { useEffect } from "react";
import { useProfile } from "../../contexts/profile";
import { useDebounced } from "../../hooks/useDebounced";
import { useTranslation } from "../../i18n";
import { openEngine } from "../../platform/studio/engine.web";
import { isLoopbackDenied } from "../../platform/studio/loopback.web";
import { preferH264 } from "../../platform/studio/preferH264.web";
import { Studio } from "../../stores/studio/desktop/Studio";
import { runningStudios } from "../../stores/studio/running";
import { EmptyState } from "../../ui";
import { useLent } from "./lent";
import { Opening, useLeaveStudio } from "./Opening";
import { Workspace } from "./Workspace";

/** Opening takes a moment, unless it is waiting for another tab. */
const SURELY_WAITING_MS = 1500;

addEventListener("beforeunload", (event) => {
  const studios = [...runningStudios.values()];
  if (studios.some(({ isBusy }) => isBusy)) event.preventDefault();
});

export const RunningStudio = observer(function RunningStudio() {
  const { t } = useTranslation("studio");
  const profile = useProfile();
  const { chatReader } = useLent();
  const leave = useLeaveStudio();
  const {
    mutate: open,
    error,
    isPending,
  } = useMutation({
    mutationFn: () =>
      Studio.open(profile, {
        openEngine,
        isLoopbackDenied,
        chooseCameraCodec: preferH264,
        readChat: chatReader(profile),
        firstSceneName: t("scenes.first"),
      }),
  });
  useEffect(() => open(), [open]);
  const isWaiting = useDebounced(isPending, SURELY_WAITING_MS);

  const studio = runningStudios.get(profile.id);
  if (studio) return <Workspace studio={studio} onLeave={leave} />;
  return (
    <Opening error={error} onRetry={() => open()}>
      {isWaiting ? (
        <EmptyState
          icon={BrowsersIcon}
          title={t("elsewhere.title")}
          description={t("elsewhere.hint")}
        />
      ) : undefined}
    </Opening>
  );
});
