import { shorten } from "@bandstand/protocol";
import { observer } from "mobx-react";
import { useProfile } from "../../contexts/profile";
import { formatMessageTime, useTranslation } from "../../i18n";
import { paths } from "../../paths";
import type { Hit } from "../../stores/dms/search/ConversationIndex";
import { Avatar, closeOverlays, Column, Row, Tappable, Text } from "../../ui";
import { useIsWatched } from "../Live/Discreet";
import { Highlighted } from "../Search/Highlighted";
import { goTo } from "../Shell/goTo";
import { titleOf } from "./titles";

const MOST_CHARACTERS = 400;

export const SearchHit = observer(function SearchHit({
  hit,
  showsPlace,
}: {
  hit: Hit;
  showsPlace: boolean;
}) {
  const { t } = useTranslation(["dms", "live"]);
  const profile = useProfile();
  const isWatched = useIsWatched();
  const author = profile.people.get(hit.authorId);
  const name = author?.name ?? t("someone");
  const dm = profile.dms.get(hit.conversationId);
  const jump = () => {
    closeOverlays();
    goTo(paths.message(hit));
  };
  return (
    <Tappable
      role="link"
      row
      align="start"
      gap={3}
      px={4}
      py={2.5}
      onPress={jump}
    >
      <Avatar id={hit.authorId} name={name} uri={author?.avatarUri} />
      <Column flex>
        <Row wrap gap={1.5}>
          <Text variant="label" weight="semibold">
            {name}
          </Text>
          <Text variant="caption" tone="muted">
            {formatMessageTime(hit.createdAt)}
          </Text>
        </Row>
        <Text variant="small">
          {isWatched ? (
            t("live:discreet.notice")
          ) : (
            <Highlighted text={shorten(hit.text, MOST_CHARACTERS)} />
          )}
        </Text>
        {dm && showsPlace && (
          <Text variant="caption" tone="muted" lines={1}>
            {t(dm.isGroup ? "search.inGroup" : "search.inPair", {
              name: titleOf(profile, dm),
            })}
          </Text>
        )}
      </Column>
    </Tappable>
  );
});
