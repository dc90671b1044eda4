import {
  THREAD_ACTIVE_MS,
  type Category,
  type Channel,
  type Thread,
} from "@bandstand/protocol";

/** Beyond these, a channel lists only the threads that want attention. */
const THREADS_SHOWN = 3;

export type Entry =
  | { kind: "category"; id: string; category: Category; collapsed: boolean }
  | { kind: "channel"; id: string; channel: Channel }
  | { kind: "thread"; id: string; thread: Thread; isLast: boolean };

interface Structure {
  categories: Category[];
  channels: Channel[];
  threads: Thread[];
}

interface Viewpoint {
  now: number;
  collapsedIds: string[];
  /** Managers need an empty category, to put channels in it. */
  showsEmpty: boolean;
  /** A channel or thread that is open or unread is never folded away. */
  wantsAttention: (id: string) => boolean;
}

/** Flattens a server into the rows of its list. */
export function listEntries(
  { categories, channels, threads }: Structure,
  { now, collapsedIds, showsEmpty, wantsAttention }: Viewpoint,
): Entry[] {
  const newestFirst = [...threads].sort((a, b) =>
    b.lastActivityAt.localeCompare(a.lastActivityAt),
  );
  const isActive = ({ lastActivityAt }: Thread) =>
    now - Date.parse(lastActivityAt) < THREAD_ACTIVE_MS;

  const withThreads = (channel: Channel): Entry[] => [
    { kind: "channel", id: channel.id, channel },
    ...(channel.type === "text" ? newestFirst : [])
      .filter((thread) => thread.channelId === channel.id)
      .filter(
        (thread, index) =>
          (index < THREADS_SHOWN && isActive(thread)) ||
          wantsAttention(thread.id),
      )
      .map((thread, index, shown): Entry => ({
        kind: "thread",
        id: thread.id,
        thread,
        isLast: index === shown.length - 1,
      })),
  ];
  const channelsIn = (categoryId: string | null) =>
    channels.filter((channel) => channel.categoryId === categoryId);

  return [
    ...channelsIn(null).flatMap(withThreads),
    ...categories.flatMap((category): Entry[] => {
      const inside = channelsIn(category.id);
      if (inside.length === 0 && !showsEmpty) return [];
      const collapsed = collapsedIds.includes(category.id);
      return [
        { kind: "category", id: category.id, category, collapsed },
        ...inside
          .filter(({ id }) => !collapsed || wantsAttention(id))
          .flatMap(withThreads),
      ];
    }),
  ];
}
