import { Refusal } from "@bandstand/protocol";
import { observer } from "mobx-react";
import { ArrowClockwiseIcon } from "phosphor-react-native/src/icons/ArrowClockwise";
import { WifiSlashIcon } from "phosphor-react-native/src/icons/WifiSlash";
import { useProfile } from "../../contexts/profile";
import { describeError, useTranslation } from "../../i18n";
import type { StreamSource } from "../../stores/live/Publisher";
import { Button, Notice } from "../../ui";
import { openIntegrations } from "./StreamSetupForm";

const MENDED_IN_INTEGRATIONS = ["stream_refused", "linked_account_expired"];

function explain(code: string): string {
  return describeError(Refusal.from({ code, message: "" }));
}

/** All that is wrong with the stream, by destination, with the way to mend it. It fills a column that has gaps. */
export const StreamTrouble = observer(function StreamTrouble({
  source,
}: {
  /** What Reconnect sends, if not what was being sent. */
  source?: StreamSource;
}) {
  const { t } = useTranslation(["live", "common"]);
  const { live, link } = useProfile();
  if (!live.stream) return null;
  const { problem, announceProblem, destinations } = live.stream;
  const check = { label: t("trouble.check"), onPress: openIntegrations };
  return (
    <>
      {link.isOffline && (
        <Notice
          intent="neutral"
          icon={WifiSlashIcon}
          text={t("common:offline")}
        />
      )}
      {problem && (
        <Notice
          intent="warning"
          title={t("trouble.offAir")}
          text={explain(problem)}
        />
      )}
      {destinations.map(({ accountId, name, problem, chatProblem }) =>
        problem ? (
          <Notice
            key={accountId}
            intent="danger"
            title={t("trouble.destination", { name })}
            text={explain(problem)}
            action={
              MENDED_IN_INTEGRATIONS.includes(problem) ? check : undefined
            }
          />
        ) : (
          chatProblem && (
            <Notice
              key={accountId}
              intent="neutral"
              title={t("trouble.chat", { name })}
              text={explain(chatProblem)}
            />
          )
        ),
      )}
      {announceProblem && (
        <Notice
          intent="neutral"
          title={t("trouble.announce")}
          text={explain(announceProblem)}
        />
      )}
      {(problem ?? destinations.some((one) => one.problem)) && (
        <Button
          look={problem ? "filled" : "tinted"}
          icon={ArrowClockwiseIcon}
          label={t("reconnect")}
          disabled={link.isOffline}
          onPress={() => live.reconnect(source)}
        />
      )}
    </>
  );
});
