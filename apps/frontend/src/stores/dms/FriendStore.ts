import {
  ROUTES,
  type FriendshipState,
  type RouteAnswer,
} from "@bandstand/protocol";
import { observable } from "mobx";
import type { Person } from "../people/PeopleStore";
import type { Profile } from "../Profile";
import { Mirror } from "./Mirror";

/** Friends, requests and blocks. A change shows when the host announces it. */
export class FriendStore {
  readonly list: Mirror<RouteAnswer<"listFriends">>;
  private readonly states = observable.map<string, FriendshipState>();

  constructor(private readonly profile: Profile) {
    const { api, events, people, userId } = profile;
    this.list = new Mirror(profile, {
      name: "friends",
      schema: ROUTES.listFriends.answer,
      fetch: () => api.listFriends(),
      apply: ({ friendships, users }, isCached) => {
        (isCached ? people.restore : people.add)({ users, members: [] });
        this.states.replace(friendships.map((f) => [f.otherId, f.state]));
      },
      read: () => ({
        friendships: [...this.states].map(([otherId, state]) => ({
          userId,
          otherId,
          state,
        })),
        users: [...this.states].flatMap(([id]) => people.peek(id)?.user ?? []),
      }),
    });

    events.on("friendship.update", ({ user, state }) => {
      this.list.noteChange();
      people.add({ users: [user], members: [] });
      if (state) this.states.set(user.id, state);
      else this.states.delete(user.id);
    });
  }

  stateWith(userId: string): FriendshipState | undefined {
    return this.states.get(userId);
  }

  /** By name. */
  who(state: FriendshipState): Person[] {
    return [...this.states]
      .filter(([, theirs]) => theirs === state)
      .flatMap(([userId]) => this.profile.people.peek(userId) ?? [])
      .sort((a, b) => a.name.localeCompare(b.name));
  }

  request(username: string): Promise<RouteAnswer<"requestFriend">> {
    return this.profile.api.requestFriend({ username });
  }

  accept(userId: string): Promise<void> {
    return this.profile.api.acceptFriend({ userId });
  }

  /** Also declines or withdraws a request. */
  remove(userId: string): Promise<void> {
    return this.profile.api.removeFriend({ userId });
  }

  setBlocked(userId: string, blocked: boolean): Promise<void> {
    return this.profile.api.setBlocked({ userId, blocked });
  }
}
