import { z } from "zod";
import { noAnswer, noInput, route } from "../route";
import { username, userSchema } from "../users";
import { id } from "../values";

export const MAX_FRIENDS = 1000;

const friendshipState = z.enum([
  "pending_out",
  "pending_in",
  "accepted",
  "blocked",
]);
export type FriendshipState = z.infer<typeof friendshipState>;

/** How `userId` stands with `otherId`. Nobody is told that they are blocked. */
const friendshipSchema = z.object({
  userId: id,
  otherId: id,
  state: friendshipState,
});
export type Friendship = z.infer<typeof friendshipSchema>;

export const friendRequestForm = z.object({ username });

const onePerson = z.object({ userId: id });

export const friendRoutes = {
  listFriends: route({
    method: "GET",
    path: "/friends",
    summary: "The caller's friends, requests and blocks",
    input: noInput,
    answer: z.object({
      friendships: z.array(friendshipSchema),
      users: z.array(userSchema),
    }),
  }),
  requestFriend: route({
    method: "POST",
    path: "/friends",
    summary: "Ask to be friends; accepts at once if they asked first",
    input: friendRequestForm,
    answer: z.object({ user: userSchema, state: friendshipState }),
  }),
  acceptFriend: route({
    method: "PUT",
    path: "/friends/:userId",
    summary: "Accept a friend request",
    input: onePerson,
    answer: noAnswer,
  }),
  removeFriend: route({
    method: "DELETE",
    path: "/friends/:userId",
    summary: "Remove a friend, or decline or withdraw a request",
    input: onePerson,
    answer: noAnswer,
  }),
  setBlocked: route({
    method: "PUT",
    path: "/blocks/:userId",
    summary: "Block or unblock someone's messages, calls and requests",
    input: onePerson.extend({ blocked: z.boolean() }),
    answer: noAnswer,
  }),
  getProfile: route({
    method: "GET",
    path: "/users/:userId/profile",
    summary: "Someone's bio, and the servers that they share with the caller",
    input: onePerson,
    answer: z.object({
      user: userSchema,
      bio: z.string(),
      mutualServerIds: z.array(id),
    }),
  }),
};

export const friendEvents = [
  /** How the receiver now stands with `user`; null when there is nothing between them. */
  z.object({
    type: z.literal("friendship.update"),
    user: userSchema,
    state: friendshipState.nullable(),
  }),
] as const;
