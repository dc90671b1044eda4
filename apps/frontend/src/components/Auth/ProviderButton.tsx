import { IdentificationBadgeIcon } from "phosphor-react-native/src/icons/IdentificationBadge";
import { useDevice } from "../../contexts/device";
import { RETURN_TO } from "../../platform/grantAccess";
import { visitProvider } from "../../platform/visitProvider";
import type { ProviderTrip } from "../../stores/account/ProviderTrip";
import { Button } from "../../ui";

interface Props {
  label: string;
  trip: Parameters<ProviderTrip["begin"]>[1];
}

export function ProviderButton({ label, trip }: Props) {
  const { providerTrip } = useDevice();
  return (
    <Button
      look="tinted"
      icon={IdentificationBadgeIcon}
      label={label}
      onPress={async () =>
        visitProvider(await providerTrip.begin(RETURN_TO, trip))
      }
    />
  );
}
