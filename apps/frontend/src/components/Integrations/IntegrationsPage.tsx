import { ErrorState, SkeletonRows } from "../../ui";
import { SettingsPage } from "../Settings/SettingsPage";
import { SECTIONS } from "./sections";
import { useAuthorization } from "./useAuthorization";
import { useLinkedAccounts } from "./useLinkedAccounts";

export function IntegrationsPage() {
  const { data, error, refetch } = useLinkedAccounts();
  const authorize = useAuthorization();
  const pending = error ? (
    <ErrorState error={error} onRetry={refetch} />
  ) : (
    <SkeletonRows count={4} />
  );
  return (
    <SettingsPage>
      {data
        ? Object.entries(SECTIONS).map(([name, Section]) => (
            <Section key={name} {...data} authorize={authorize} />
          ))
        : pending}
    </SettingsPage>
  );
}
