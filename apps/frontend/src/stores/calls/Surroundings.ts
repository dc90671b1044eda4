import { Mutex } from "async-mutex";
import {
  action,
  compareShallow,
  makeObservable,
  observable,
  reaction,
} from "mobx";
import type { Lifetime } from "../Lifetime";
import type { Profile } from "../Profile";
import type { CallSession } from "./CallSession";
import type { Sound, SystemView } from "./device";
import { playCues } from "./playCues";
import { whileSet } from "./whileSet";

/** One call's end and the next one's start must reach the system in that order. */
const systemTurns = new Mutex();

/** A call's dealings with the device around it: its sounds, their route, and its life off screen. */
export class Surroundings {
  /** Unless the user chooses, only a voice call in a direct conversation is held to the ear. */
  private choice: boolean | undefined = undefined;
  hasHeadset = false;

  constructor(
    private readonly profile: Profile,
    lifetime: Lifetime,
    private readonly session: CallSession,
  ) {
    const { playSound, watchKeys } = profile.services.calls;
    makeObservable<this, "choice">(this, {
      choice: observable,
      hasHeadset: observable,
      setLoudspeaker: action,
    });

    const stops = [
      whileSet(
        () => session.own !== undefined,
        () => this.begin(),
      ),
      whileSet(
        () => session.status === "ringing",
        () => playSound("ringback"),
      ),
      playCues(
        session,
        () => profile.calls.preferences.chosen.pushToTalk,
        (sound) => this.cue(sound),
      ),
      watchKeys?.(({ code, isDown }) => {
        if (code === profile.calls.preferences.chosen.talkKey)
          session.media.wish({ talking: isDown });
      }),
    ];
    for (const stop of stops) if (stop) lifetime.onEnd(stop);
  }

  /** A headset wins. */
  get loudspeaker(): boolean {
    const { serverId, hasPictures } = this.session;
    return !this.hasHeadset && (this.choice ?? (!!serverId || hasPictures));
  }

  setLoudspeaker(choice: boolean): void {
    this.choice = choice;
  }

  private cue(sound: Sound): void {
    const { calls, services } = this.profile;
    if (calls.preferences.chosen.playsCues) services.calls.playSound(sound);
  }

  private begin(): () => void {
    const { calls, reportError } = this.profile.services;
    const { media, leave } = this.session;
    const call = calls.begin({
      leave,
      toggleMute: media.toggleMute,
      resume: () => media.retry("microphone"),
      setHeadset: action((isConnected) => (this.hasHeadset = isConnected)),
    });
    const inTurn = (step: () => Promise<void>): void =>
      void systemTurns.runExclusive(step).catch(reportError);
    const stop = reaction(
      (): SystemView => ({
        hasMicrophone: media.tracks.has("microphone"),
        muted: !media.shown.audio,
        loudspeaker: this.loudspeaker,
      }),
      (view) => inTurn(() => call.update(view)),
      { fireImmediately: true, equals: compareShallow },
    );
    return () => {
      stop();
      inTurn(call.end);
      this.cue("leave");
    };
  }
}
