import { Refusal, type Call } from "@bandstand/protocol";
import {
  action,
  computed,
  makeObservable,
  observable,
  observableRef,
  reaction,
  runInAction,
} from "mobx";
import type { Profile } from "../Profile";
import type { Services } from "../services";
import { CallPreferences } from "./CallPreferences";
import type { CallSession, Entrance } from "./CallSession";
import { whileSet } from "./whileSet";
import { OpenCalls } from "./OpenCalls";

/** A device is in one call at a time, whichever of its profiles joined. */
const latestOn = new WeakMap<Services, CallSession>();

/** Hears rings and lists occupants. What it takes to be in a call loads on joining one. */
export class CallStore {
  readonly open: OpenCalls;
  readonly preferences: CallPreferences;
  private latest: CallSession | undefined = undefined;
  private readonly hushed = observable.set<string>();

  constructor(private readonly profile: Profile) {
    const { lifetime, link, servers, services } = profile;
    this.open = new OpenCalls(profile);
    this.preferences = new CallPreferences(profile);
    makeObservable<this, "latest">(this, {
      latest: observableRef,
      session: computed,
      incoming: computed,
      hush: action,
    });

    // A server's list is fetched again when its structure changes, since other rooms may be in view.
    const listsDue = () => {
      const revs = new Map<string | undefined, number | undefined>();
      if (link.state !== "ready") return revs;
      for (const { id, loadedRev } of servers.all) revs.set(id, loadedRev);
      return revs.set(undefined, 0);
    };
    lifetime.onEnd(
      reaction(listsDue, (due, before) => {
        for (const [serverId, rev] of due) {
          if (rev !== before.get(serverId)) this.open.refresh(serverId);
        }
      }),
    );
    lifetime.onEnd(
      whileSet(
        () => this.incoming?.id,
        () => services.calls.playSound("ring"),
      ),
    );
    lifetime.onEnd(() => this.session?.leave());
  }

  /** The call that this device is in. */
  get session(): CallSession | undefined {
    return this.latest?.parting ? undefined : this.latest;
  }

  /** Offline, nothing rings: nobody would say when to stop. */
  get incoming(): Call | undefined {
    const { link, userId } = this.profile;
    if (link.state !== "ready") return undefined;
    return [...this.open.byRoom.values()].find(
      ({ id, roomId, ringingIds }) =>
        ringingIds.includes(userId) &&
        !this.hushed.has(id) &&
        roomId !== this.session?.roomId,
    );
  }

  in(roomId: string): Call | undefined {
    return this.open.byRoom.get(roomId);
  }

  /** The session, if it is in this room. */
  sessionIn(roomId: string): CallSession | undefined {
    return this.session?.roomId === roomId ? this.session : undefined;
  }

  /** Leaves any other call first. */
  async join(entrance: Entrance): Promise<CallSession> {
    const { profile } = this;
    if (profile.link.state !== "ready") throw new Refusal("offline");
    const obstacle =
      !entrance.serverId && profile.dms.whyCannotSend(entrance.roomId);
    if (obstacle) throw new Refusal(obstacle);
    const { CallSession } = await this.prepare();
    const current = this.sessionIn(entrance.roomId);
    if (current) return current;

    latestOn.get(profile.services)?.leave();
    const session = new CallSession(profile, entrance);
    latestOn.set(profile.services, session);
    runInAction(() => (this.latest = session));
    await session.start();
    return session;
  }

  /** Fetches the code for calls, so that answering need not wait for it. */
  prepare(): Promise<{ CallSession: typeof CallSession }> {
    return import("./CallSession");
  }

  /** Stops the ringing on this device alone. */
  hush({ id }: Pick<Call, "id">): void {
    this.hushed.add(id);
  }

  decline({ id: callId, roomId }: Call): Promise<void> {
    this.hush({ id: callId });
    return this.profile.link.request({ type: "call.decline", roomId, callId });
  }
}
