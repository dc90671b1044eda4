import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "../../i18n";
import { paths } from "../../paths";
import { ErrorState, Header, Screen, Spinner } from "../../ui";
import { useWhereabouts } from "../Shell/useWhereabouts";

export function useLeaveStudio(): () => void {
  const whereabouts = useWhereabouts();
  return () => router.dismissTo(whereabouts.last.path ?? paths.home);
}

interface Props {
  error: Error | null;
  onRetry: () => unknown;
  /** Why it takes so long. */
  children?: ReactNode;
}

/** The screen until the studio runs. */
export function Opening({ error, onRetry, children }: Props) {
  const { t } = useTranslation("studio");
  const header = <Header title={t("title")} onBack={useLeaveStudio()} />;
  return (
    <Screen scroll center header={header}>
      {error ? (
        <ErrorState error={error} onRetry={onRetry} />
      ) : (
        (children ?? <Spinner size="large" />)
      )}
    </Screen>
  );
}
