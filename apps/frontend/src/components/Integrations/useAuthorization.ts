import { useQueryClient } from "@tanstack/react-query";
import { router, useLocalSearchParams } from "expo-router";
import { useEffect } from "react";
import { useProfile } from "../../contexts/profile";
import { t } from "../../i18n";
import { grantAccess, RETURN_TO } from "../../platform/grantAccess";
import { toast } from "../../ui";

/** Android hands an answer over twice: to the browser session, and as a link. */
const answered = new Set<string>();

/** Gives the way to start an OAuth round trip, and finishes one that has come back. */
export function useAuthorization(): (provider: string) => Promise<void> {
  const { api } = useProfile();
  const queries = useQueryClient();
  const { state, code } = useLocalSearchParams<{
    state?: string;
    code?: string;
  }>();

  useEffect(() => {
    if (!state || answered.has(state)) return;
    answered.add(state);
    const finish = async (): Promise<void> => {
      if (!code) {
        toast.info(t("live:integrations.declined"));
        return;
      }
      const { name } = await api.finishAuthorization({ state, code });
      toast.success(t("live:integrations.connected", { name }));
      // On a page that has only just loaded, the event can beat both the socket and the first list.
      await queries.resetQueries({ queryKey: ["listLinkedAccounts"] });
    };
    void finish()
      .catch(toast.failure)
      .then(() => router.setParams({ state: undefined, code: undefined }));
  }, [api, queries, state, code]);

  return async (provider) => {
    const { url } = await api.beginAuthorization({
      provider,
      returnTo: RETURN_TO,
    });
    await grantAccess(url);
  };
}
