import { createApi, newId, type Api } from "@bandstand/client";
import {
  ACCOUNTS_PER_DEVICE,
  isRefusal,
  Refusal,
  type Account,
  type RouteInput,
  type Session,
} from "@bandstand/protocol";
import {
  action,
  computed,
  makeObservable,
  observable,
  observableRef,
  reaction,
  runInAction,
} from "mobx";
import { Notifications } from "./account/Notifications";
import { ProviderTrip } from "./account/ProviderTrip";
import { Appearance, type AppearanceChoices } from "./Appearance";
import { Lifetime } from "./Lifetime";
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
  readonly notifications: Notifications;
  readonly providerTrip = new ProviderTrip(this);
  profiles: Profile[] = [];
  isRestored = false;
  private activeId: string | undefined = undefined;
  private readonly list: ProfileList;
  private readonly lifetime: Lifetime;

  constructor(readonly services: Services) {
    this.appearance = new Appearance(services);
    this.notifications = new Notifications(services);
    this.list = new ProfileList(services);
    this.lifetime = new Lifetime(services);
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
      const { notifications, lifetime } = this;
      lifetime.inBackground(this.services.files.clearLeftovers());
      const [{ signedIn, lapsed, activeId }] = await Promise.all([
        this.list.read(),
        this.appearance.restore(),
        // Nobody is kept from their account by a fault in notifications.
        notifications.start(lifetime).catch(this.services.reportError),
      ]);
      // Before anything is drawn, so that the last account's messages are not marked as read.
      const tapped = signedIn.find(
        ({ id }) => id === notifications.tapped?.accountId,
      );
      if (tapped) await this.activate(tapped);
      else runInAction(() => (this.activeId = activeId));
      for (const entry of lapsed)
        lifetime.inBackground(this.clearIfDeleted(entry));
      await Promise.all(signedIn.map((entry) => this.open(entry).start()));
    } finally {
      runInAction(() => (this.isRestored = true));
    }
  }

  stop(): void {
    this.lifetime.end();
    for (const profile of this.profiles) this.close(profile.id);
  }

  /** For the calls that come before signing in. */
  apiFor(host: string): Api {
    return createApi(host, this.services);
  }

  /** For before signing in, so that no session is begun that cannot be kept. */
  requireRoom(others: unknown[] = this.profiles): void {
    if (others.length >= ACCOUNTS_PER_DEVICE)
      throw new Refusal("account_limit");
  }

  /** Keeps a new session, and makes its profile the active one. */
  async adopt(host: string, session: Session): Promise<Profile> {
    const account = await createApi(host, this.services, (call) =>
      call(session.accessToken),
    ).getAccount();
    const entry = await this.entryFor(host, account);
    // Another tab may have added some.
    this.requireRoom(without((await this.list.read()).signedIn, entry.id));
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

  activate({ id }: Pick<Profile, "id">): Promise<void> {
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
    this.lifetime.inBackground(this.notifications.forget(profile.id));
    try {
      await profile.keys.unlink().finally(() => profile.api.logout());
    } catch (error) {
      if (!isRefusal(error, "offline", "unauthorized")) throw error;
    } finally {
      await profile.erase();
    }
  }

  /** Signs out a profile whose session the host ended, keeping its keys and what it has not sent. */
  async lapse(profile: Profile): Promise<void> {
    const { id } = profile;
    if (profile.lifetime.hasEnded) return;
    this.close(id);
    await this.list.change(({ signedIn, lapsed }) => ({
      signedIn: without(signedIn, id),
      lapsed: [...lapsed, ...signedIn.filter((entry) => entry.id === id)],
    }));
    this.lifetime.inBackground(this.notifications.forget(id));
    this.lifetime.inBackground(this.clearIfDeleted(profile));
  }

  /** This device then clears itself just as the account's others do. */
  async deleteAccount(
    profile: Profile,
    proof: RouteInput<"deleteAccount">,
  ): Promise<void> {
    await profile.api.deleteAccount(proof);
    await this.lapse(profile);
  }

  private async clearIfDeleted(entry: ProfileEntry): Promise<void> {
    try {
      const { deleted } = await this.apiFor(entry.host).wasDeleted({
        userId: entry.user.id,
      });
      if (!deleted) return;
    } catch (error) {
      // The host is asked again at the next start. It may also be gone for good.
      if (error instanceof Refusal) return;
      throw error;
    }
    await new Profile(this.services, entry, () => undefined).erase();
    await this.list.change(({ lapsed }) => ({
      lapsed: without(lapsed, entry.id),
    }));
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
      this.lapse(profile).catch(this.services.reportError);
    });
    if (account) profile.setAccount(account);
    this.notifications.follow(profile, () => this.active === profile);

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

  private close(id: string): void {
    this.profiles.find((profile) => profile.id === id)?.lifetime.end();
    this.profiles = without(this.profiles, id);
  }
}
