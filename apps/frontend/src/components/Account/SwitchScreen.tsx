import { Redirect, useLocalSearchParams } from "expo-router";
import { use, useEffect } from "react";
import { useDevice } from "../../contexts/device";
import { ProfileContext } from "../../contexts/profile";
import { Column, toast } from "../../ui";
import { destinationOf } from "../Auth/errand";

/**
 * Stands between two profiles for an instant, so that neither is ever drawn at
 * the other's address, where it would mark a channel that they share as read.
 */
export function SwitchScreen() {
  const { to, next } = useLocalSearchParams<{ to?: string; next?: string }>();
  const device = useDevice();
  const active = use(ProfileContext);
  const due = device.profiles.find(
    (profile) => profile.id === to && profile !== active,
  );
  useEffect(() => {
    if (due) device.activate(due).catch(toast.failure);
  }, [device, due]);

  return due ? (
    <Column flex level="page" />
  ) : (
    <Redirect href={destinationOf({ next })} />
  );
}
