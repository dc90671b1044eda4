import type { Note } from "@bandstand/protocol";
import { MinusIcon } from "phosphor-react-native/src/icons/Minus";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { useMemo } from "react";
import { useAnswer } from "../../hooks/useApi";
import { useTranslation } from "../../i18n";
import { Column, Icon, Row, Skeleton, Text } from "../../ui";
import { Unloaded } from "../Lists/Unloaded";
import { compare } from "./compare";

const LOOKS = {
  added: { intent: "success", icon: PlusIcon },
  removed: { intent: "danger", icon: MinusIcon },
} as const;

/** How a note differs from an earlier version of it. */
export function Difference({ note, since }: { note: Note; since: number }) {
  const { t } = useTranslation("planning");
  const query = useAnswer("getNote", {
    serverId: note.serverId,
    version: since,
  });
  const before = query.data;
  const passages = useMemo(
    () => before && compare(before.body, note.body),
    [before, note.body],
  );
  if (!passages) {
    return (
      <Unloaded compact query={query}>
        <Skeleton height={96} radius="md" />
      </Unloaded>
    );
  }
  return (
    <Column radius="md" bordered clip>
      {passages.map(({ kind, text }, index) => (
        <Row
          key={index}
          align="start"
          gap={2}
          p={2}
          tint={kind === "same" ? undefined : LOOKS[kind].intent}
        >
          <Column width={14} pt={0.5}>
            {kind !== "same" && (
              <Icon
                glyph={LOOKS[kind].icon}
                size={14}
                weight="bold"
                tone={LOOKS[kind].intent}
                label={t(`notes.${kind}`)}
              />
            )}
          </Column>
          <Text
            flex
            selectable
            variant="code"
            tone={kind === "same" ? "muted" : "text"}
          >
            {text}
          </Text>
        </Row>
      ))}
    </Column>
  );
}
