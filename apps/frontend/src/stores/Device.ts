import { createApi, newId, type Api } from "@bandstand/client";
import { isRefusal, type Account, type Session } from "@bandstand/protocol";
import {
  action,
  computed,
  makeObservable,
  observable,
  observableRef,
  reaction,
  runInAction,
} from "mobx";
import { Appearance, type AppearanceChoices } from "./Appearance";
import { saveTokens } from "./Link";
import { Profile, type ProfileEntry } from "./Profile";
import { ProfileList } from "./ProfileList";
import type { Services } from "./services";

function without<T extends { id: string }>(list: T[], id: string): T[] {
  return list.filter((item) => item.id !== id);
}

/** The root of what belongs to the device: its appearance, and who is signed in on it. */
export class Device {
  readonly appearance: Appearance;
  profiles: Profile[] = [];
  isRestored = false;
  private activeId: string | undefined = undefined;
  private readonly list: ProfileList;

  constructor(readonly services: Services) {
    this.appearance = new Appearance(services);
    this.list = new ProfileList(services);
    makeObservable<this, "activeId" | "open" | "close">(this, {
      profiles: observableRef,
      isRestored: observable,
      activeId: observable,
      active: computed,
      activate: action,
      open: action,
      close: action,
    });
  }

  get active(): Profile | undefined {
    return (
      this.profiles.find(({ id }) => id === this.activeId) ?? this.profiles[0]
    );
  }

  async start(): Promise<void> {
    try {
      const [{ signedIn, activeId }] = await Promise.all([
        this.list.read(),
        this.appearance.restore(),
      ]);
      runInAction(() => (this.activeId = activeId));
      await Promise.all(signedIn.map((entry) => this.open(entry).start()));
    } finally {
      runInAction(() => (this.isRestored = true));
    }
  }

  stop(): void {
    for (const profile of this.profiles) this.close(profile.id);
  }

  /** For the calls that come before signing in. */
  apiFor(host: string): Api {
    return createApi(host, this.services);
  }

  /** Keeps a new session, and makes its profile the active one. */
  async adopt(host: string, session: Session): Promise<Profile> {
    const account = await createApi(host, this.services, (call) =>
      call(session.accessToken),
    ).getAccount();
    const entry = await this.entryFor(host, account);
    await saveTokens(this.services, entry.id, session);
    await this.list.change(({ signedIn, lapsed }) => ({
      signedIn: [...without(signedIn, entry.id), entry],
      lapsed: without(lapsed, entry.id),
    }));
    if (account.username) await this.appearance.choose(account);

    const profile = this.open(entry, account);
    await Promise.all([this.activate(profile), profile.start()]);
    return profile;
  }

  activate({ id }: Profile): Promise<void> {
    this.activeId = id;
    return this.list.change(() => ({ activeId: id }));
  }

  /** Applies at once, and tells the host so that the user's next device starts the same. */
  async chooseAppearance(choices: AppearanceChoices): Promise<void> {
    const profile = this.active;
    profile?.lifetime.inBackground(profile.api.updateAccount(choices));
    await this.appearance.choose(choices);
  }

  /** Works offline too: the tokens are destroyed here, whether or not the host hears. */
  async signOut(profile: Profile): Promise<void> {
    this.close(profile.id);
    await this.list.change(({ signedIn }) => ({
      signedIn: without(signedIn, profile.id),
    }));
    try {
      await profile.keys.unlink().finally(() => profile.api.logout());
    } catch (error) {
      if (!isRefusal(error, "offline", "unauthorized")) throw error;
    } finally {
      await profile.erase();
    }
  }

  private async entryFor(host: string, user: Account): Promise<ProfileEntry> {
    const { signedIn, lapsed } = await this.list.read();
    const known = [...signedIn, ...lapsed].find(
      (entry) => entry.host === host && entry.user.id === user.id,
    );
    return { id: known?.id ?? newId(this.services.randomBytes), host, user };
  }

  private open(entry: ProfileEntry, account?: Account): Profile {
    const profile: Profile = new Profile(this.services, entry, () => {
      if (profile.lifetime.hasEnded) return;
      this.lapse(entry.id).catch(this.services.reportError);
    });
    if (account) profile.setAccount(account);

    const { lifetime } = profile;
    lifetime.onEnd(
      reaction(
        () => profile.user,
        () => lifetime.inBackground(this.rememberUser(profile)),
      ),
    );
    this.close(entry.id);
    this.profiles = [...this.profiles, profile];
    return profile;
  }

  private rememberUser({ id, user }: Profile): Promise<void> {
    return this.list.change(({ signedIn }) => ({
      signedIn: signedIn.map((entry) =>
        entry.id === id ? { ...entry, user } : entry,
      ),
    }));
  }

  /** Signs out one profile whose session ended, keeping what its user has not sent. */
  private lapse(id: string): Promise<void> {
    this.close(id);
    return this.list.change(({ signedIn, lapsed }) => ({
      signedIn: without(signedIn, id),
      lapsed: [...lapsed, ...signedIn.filter((entry) => entry.id === id)],
    }));
  }

  private close(id: string): void {
    this.profiles.find((profile) => profile.id === id)?.lifetime.end();
    this.profiles = without(this.profiles, id);
  }
}
