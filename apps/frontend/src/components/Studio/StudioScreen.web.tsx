import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { observer } from "mobx-react";
import { BrowsersIcon } from "phosphor-react-native/src/icons/Browsers";
import { useEffect } from "react";
import { useProfile } from "../../contexts/profile";
import { useDebounced } from "../../hooks/useDebounced";
import { useTranslation } from "../../i18n";
import { paths } from "../../paths";
import { openEngine } from "../../platform/studio/engine.web";
import { isLoopbackDenied } from "../../platform/studio/loopback.web";
import { preferH264 } from "../../platform/studio/preferH264.web";
import { canRunStudio } from "../../platform/studio/support";
import { Studio } from "../../stores/studio/desktop/Studio";
import { runningStudios } from "../../stores/studio/running";
import { EmptyState, ErrorState, Header, Screen, Spinner } from "../../ui";
import { useWhereabouts } from "../Shell/useWhereabouts";
import { NoStudioScreen } from "./NoStudioScreen";
import { chatReader } from "./readChat";
import { Workspace } from "./Workspace";

/** Opening takes a moment, unless it is waiting for another tab. */
const SURELY_WAITING_MS = 1500;

addEventListener("beforeunload", (event) => {
  const studios = [...runningStudios.values()];
  if (studios.some(({ isBusy }) => isBusy)) event.preventDefault();
});

const RunningStudioScreen = observer(function RunningStudioScreen() {
  const { t } = useTranslation("studio");
  const profile = useProfile();
  const whereabouts = useWhereabouts();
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

  const leave = () => router.dismissTo(whereabouts.last.path ?? paths.home);
  const studio = runningStudios.get(profile.id);
  if (studio) return <Workspace studio={studio} onLeave={leave} />;
  const waiting = isWaiting ? (
    <EmptyState
      icon={BrowsersIcon}
      title={t("elsewhere.title")}
      description={t("elsewhere.hint")}
    />
  ) : (
    <Spinner size="large" />
  );
  return (
    <Screen scroll center header={<Header title={t("title")} onBack={leave} />}>
      {error ? <ErrorState error={error} onRetry={() => open()} /> : waiting}
    </Screen>
  );
});

export const StudioScreen = canRunStudio ? RunningStudioScreen : NoStudioScreen;
