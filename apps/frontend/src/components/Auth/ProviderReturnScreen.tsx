import { useQuery } from "@tanstack/react-query";
import { Redirect, router, useLocalSearchParams } from "expo-router";
import { useDevice } from "../../contexts/device";
import { describeError, useTranslation } from "../../i18n";
import { paths } from "../../paths";
import { Button, Notice, Spinner } from "../../ui";
import { AuthFrame } from "./AuthFrame";
import { destinationOf } from "./errand";

/** Where the browser comes back to from the sign-in provider. */
export function ProviderReturnScreen() {
  const { t } = useTranslation(["account", "common"]);
  const { ticket } = useLocalSearchParams<{ ticket?: string }>();
  const { providerTrip } = useDevice();
  const { data: trip, error } = useQuery({
    queryKey: ["providerTrip", ticket],
    queryFn: () => providerTrip.finish(ticket),
  });

  if (trip) return <Redirect href={destinationOf(trip)} />;
  if (!error) {
    return (
      <AuthFrame title={t("provider.finishing")}>
        <Spinner label={t("common:loading")} />
      </AuthFrame>
    );
  }
  return (
    <AuthFrame title={t("provider.failed")}>
      <Notice intent="danger" text={describeError(error)} />
      <Button
        label={t("common:back")}
        onPress={() => router.replace(paths.home)}
      />
    </AuthFrame>
  );
}
