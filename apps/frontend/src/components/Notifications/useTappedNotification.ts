import type { Push } from "@bandstand/protocol";
import { reaction } from "mobx";
import { useEffect } from "react";
import { useDevice } from "../../contexts/device";
import { useProfile } from "../../contexts/profile";
import { paths } from "../../paths";
import { toast } from "../../ui";
import { goTo } from "../Shell/goTo";

function pathOf({ kind, place, eventId }: Push): string {
  if (eventId) return `${paths.calendar}?event=${eventId}`;
  if (!place) return kind === "friendRequest" ? paths.friends : paths.home;
  return kind === "mention" && place.messageId
    ? paths.message({ ...place, id: place.messageId })
    : paths.conversation(place);
}

/** Opens the place of a tapped notification, as the account that it was for. */
export function useTappedNotification(): void {
  const device = useDevice();
  const onScreen = useProfile();
  useEffect(() => {
    const { notifications } = device;
    return reaction(
      () => notifications.tapped,
      (tapped) => {
        if (!tapped) return;
        const profile = device.profiles.find(
          ({ id }) => id === tapped.accountId,
        );
        // It stays tapped through the switch, and that profile's screens finish the job.
        if (profile && profile !== onScreen) {
          profile.whereabouts.note({ path: pathOf(tapped) });
          device.activate(profile).catch(toast.failure);
          return;
        }
        notifications.setTapped(undefined);
        if (profile) goTo(pathOf(tapped));
      },
      { fireImmediately: true },
    );
  }, [device, onScreen]);
}
