import { isRefusal } from "@bandstand/protocol";
import { observer } from "mobx-react";
import { StyleSheet } from "react-native";
import { useServerEvent } from "../../hooks/useApi";
import { describeError, useTranslation } from "../../i18n";
import { Button, Column, SkeletonRows, Text } from "../../ui";
import type { Chat } from "./Chat.types";
import type { Edge } from "./Viewport";

const HEIGHT_PT = 180;

/** Where the messages in memory end and more can be fetched. */
export const PagingEdge = observer(function PagingEdge({
  chat: { viewport },
  edge,
}: {
  chat: Chat;
  edge: Edge;
}) {
  const { t } = useTranslation(["chat", "common"]);
  const error = viewport.pagingErrors.get(edge);
  useServerEvent("ready", () => error !== undefined && viewport.page(edge));

  return (
    <Column height={HEIGHT_PT} justify="end" clip>
      {error === undefined ? (
        <SkeletonRows count={3} />
      ) : (
        <Column center gap={2} px={4} style={StyleSheet.absoluteFill}>
          <Text variant="small" tone="muted" align="center">
            {isRefusal(error, "offline")
              ? t("timeline.moreWhenOnline")
              : describeError(error)}
          </Text>
          <Button
            size="sm"
            look="tinted"
            intent="neutral"
            label={t("common:retry")}
            onPress={() => viewport.page(edge)}
          />
        </Column>
      )}
    </Column>
  );
});
