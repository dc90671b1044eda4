import { Unloaded } from "../Lists/Unloaded";
import { SettingsPage } from "../Settings/SettingsPage";
import { SECTIONS } from "./sections";
import { useAuthorization } from "./useAuthorization";
import { useLinkedAccounts } from "./useLinkedAccounts";

export function IntegrationsPage() {
  const { data, error, refetch } = useLinkedAccounts();
  const authorize = useAuthorization();
  const pending = <Unloaded query={{ error, refetch }} />;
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
