import { feedKey } from "@bandstand/protocol";
import { observer } from "mobx-react";
import { useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import type { CallSession } from "../../stores/calls/CallSession";
import { Column } from "../../ui";
import { GAP_PT, tileSizeFor, type Size } from "./layout";
import { lineUp } from "./lineUp";
import { AwaitedTile, Tile } from "./Tile";

const THUMBNAIL: Size = { width: 128, height: 72 };
const CENTRED = {
  flexGrow: 1,
  flexDirection: "row",
  justifyContent: "center",
  alignContent: "center",
  gap: GAP_PT,
} as const;

const Arrangement = observer(function Arrangement({
  session,
  room,
}: {
  session: CallSession;
  room: Size;
}) {
  const { own, others, focus, call } = session;
  const people = lineUp(own ? [...others, own] : others);
  const feeds = (["screen", "camera"] as const).flatMap((source) =>
    people
      .filter(({ screen }) => screen || source === "camera")
      .map((participant) => {
        const key = feedKey({ seatId: participant.seatId, source });
        const isFocused = !!focus && key === feedKey(focus);
        return { session, participant, source, isFocused };
      }),
  );
  const awaitedIds = call?.ringingIds ?? [];
  const focused = feeds.find(({ isFocused }) => isFocused);
  const size = focused
    ? THUMBNAIL
    : tileSizeFor(feeds.length + awaitedIds.length, room);
  const rest = [
    ...awaitedIds.map((id) => <AwaitedTile key={id} userId={id} size={size} />),
    ...feeds
      .filter((feed) => feed !== focused)
      .map((feed) => (
        <Tile
          key={feed.participant.userId + feed.source}
          {...feed}
          size={size}
        />
      )),
  ];

  if (!focused) {
    return (
      <ScrollView
        showsVerticalScrollIndicator={false}
        contentContainerStyle={[CENTRED, { flexWrap: "wrap" }]}
      >
        {rest}
      </ScrollView>
    );
  }
  const strip = rest.length > 0 ? THUMBNAIL.height + GAP_PT : 0;
  return (
    <Column gap={2}>
      <Tile {...focused} size={{ ...room, height: room.height - strip }} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={CENTRED}
      >
        {rest}
      </ScrollView>
    </Column>
  );
});

/** Everyone, and each shared screen: in a grid, or one large over a strip of the rest. */
export function Tiles({ session }: { session: CallSession }) {
  const [room, setRoom] = useState<Size>();
  return (
    <Column
      flex
      onLayout={({ nativeEvent: { layout } }) =>
        setRoom({
          width: Math.floor(layout.width),
          height: Math.floor(layout.height),
        })
      }
    >
      <Column style={StyleSheet.absoluteFill}>
        {room && <Arrangement session={session} room={room} />}
      </Column>
    </Column>
  );
}
