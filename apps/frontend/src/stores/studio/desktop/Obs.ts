import type { Cancel } from "@bandstand/client";
import {
  DECK_LIMITS,
  orElse,
  Refusal,
  type DeckAction,
  type DeckState,
  type ErrorCode,
} from "@bandstand/protocol";
import { action, makeObservable, observableRef } from "mobx";
import { OBSWebSocket, OBSWebSocketError } from "obs-websocket-js/json";
import { z } from "zod";
import { Lifetime } from "../../Lifetime";
import type { Services } from "../../services";
import type { DeckTarget } from "./Desk";
import { readObs, refusalOfObs, type ObsView } from "./obsRequests";

const RECONNECT_AFTER_MS = 3000;
const SECOND_LOOK_MS = 500;
const ANSWER_WITHIN_MS = 10_000;
/** OBS itself ends a recording below this. */
const LEAST_FREE_MB = 50;
const WRONG_PASSWORD = 4009;

const CHANGES = [
  "SceneListChanged",
  "SceneCreated",
  "SceneRemoved",
  "SceneNameChanged",
  "CurrentSceneCollectionChanged",
  "CurrentProgramSceneChanged",
  "SceneTransitionStarted",
  "InputCreated",
  "InputRemoved",
  "InputNameChanged",
  "InputMuteStateChanged",
  "RecordStateChanged",
  "ReplayBufferStateChanged",
] as const;

export const obsLoginForm = z.object({
  port: z
    .string()
    .trim()
    .refine(
      (port) => /^[1-9]\d*$/.test(port) && Number(port) < 2 ** 16,
      orElse("obs_port"),
    ),
  password: z.string(),
});
export type ObsLogin = z.infer<typeof obsLoginForm>;

/** No event says that the disk has room again, and an output may still read as active after the one that says it stopped. */
function isSettled({ freeMb, recordingSince, isBuffering }: ObsView): boolean {
  return freeMb >= LEAST_FREE_MB && recordingSince === null && !isBuffering;
}

/** The user's OBS on this computer, through obs-websocket. */
export class Obs implements DeckTarget {
  /** Present while connected. */
  view: ObsView | undefined = undefined;
  private fault: ErrorCode | null = null;
  private socket: OBSWebSocket | undefined;
  private cancelRetry: Cancel | undefined;
  private microphone: string | undefined;
  private reads = 0;

  constructor(
    private readonly services: Services,
    private readonly lifetime: Lifetime,
    private readonly isLoopbackDenied: () => Promise<boolean>,
  ) {
    makeObservable<this, "fault" | "show">(this, {
      view: observableRef,
      fault: observableRef,
      show: action,
    });
    lifetime.onEnd(() => this.disconnect());
  }

  get deck(): DeckState {
    const { view } = this;
    const scenes = (view?.scenes ?? [])
      .filter((name) => name.length <= DECK_LIMITS.sceneNameUnits)
      .slice(0, DECK_LIMITS.scenes);
    const isFull = view && view.freeMb < LEAST_FREE_MB;
    return {
      target: "obs",
      isReady: !!view,
      scenes: scenes.map((name) => ({ id: name, name })),
      activeSceneId: scenes.find((name) => name === view?.scene) ?? null,
      isMuted: view?.microphone?.isMuted ?? false,
      isBuffering: view?.isBuffering ?? false,
      recordingSince: view?.recordingSince ?? null,
      fault: isFull ? "studio_disk_full" : this.fault,
    };
  }

  /** Fails with the reason. Once it has worked, it comes back by itself whenever OBS does. */
  async connect(login: ObsLogin): Promise<void> {
    this.hangUp();
    const socket = new OBSWebSocket();
    this.socket = socket;
    try {
      const address = `ws://127.0.0.1:${login.port}`;
      await this.inTime(socket.connect(address, login.password));
    } catch (error) {
      const fault = await this.faultOf(error);
      if (socket === this.socket) {
        this.hangUp();
        this.show(undefined, fault);
      }
      const field = fault === "obs_password_wrong" ? "password" : undefined;
      throw new Refusal(fault, { field });
    }
    socket.on("ConnectionClosed", () => {
      if (socket !== this.socket) return;
      this.show(undefined, "obs_unreachable");
      this.keepTrying(login);
    });
    for (const change of CHANGES) {
      socket.on(change, () =>
        this.lifetime.inBackground(this.read(SECOND_LOOK_MS)),
      );
    }
    await this.read();
  }

  /** Connects when OBS is there. What stands in the way shows on the deck. */
  keepTrying(login: ObsLogin): void {
    const attempt = this.connect(login);
    const trying = new Lifetime(this.services);
    this.cancelRetry = () => trying.end();
    attempt.catch(() => {
      if (this.fault === "obs_password_wrong") return;
      const { clock } = this.services;
      trying.onEnd(
        clock.after(RECONNECT_AFTER_MS, () => this.keepTrying(login)),
      );
    });
  }

  disconnect(): void {
    this.cancelRetry?.();
    this.hangUp();
    this.show(undefined, null);
  }

  chooseMicrophone(name: string | undefined): Promise<void> {
    this.microphone = name;
    return this.read();
  }

  async perform(wanted: DeckAction): Promise<void> {
    const { socket, view } = this;
    if (!socket || !view) throw new Refusal(this.fault ?? "obs_not_connected");
    try {
      await this.inTime(this.request(socket, view, wanted));
    } catch (error) {
      throw refusalOfObs(error);
    }
  }

  private async request(obs: OBSWebSocket, view: ObsView, wanted: DeckAction) {
    if (wanted.kind === "scene") {
      await obs.call("SetCurrentProgramScene", { sceneName: wanted.sceneId });
    } else if (wanted.kind === "clip") {
      await this.checkDisk(obs);
      const saved = new Promise((done) => obs.once("ReplayBufferSaved", done));
      await obs.call("SaveReplayBuffer");
      await saved;
    } else if (wanted.kind === "mute") {
      if (!view.microphone) throw new Refusal("obs_no_microphone");
      const inputName = view.microphone.name;
      await obs.call("SetInputMute", { inputName, inputMuted: wanted.on });
    } else if (wanted.kind === "buffer") {
      if (wanted.on === view.isBuffering) return;
      await obs.call(wanted.on ? "StartReplayBuffer" : "StopReplayBuffer");
    } else if (wanted.on !== (view.recordingSince !== null)) {
      if (wanted.on) await this.checkDisk(obs);
      await obs.call(wanted.on ? "StartRecord" : "StopRecord");
    }
  }

  /** On a full disk OBS accepts the request, and only then complains in a dialog. */
  private async checkDisk(obs: OBSWebSocket): Promise<void> {
    const { availableDiskSpace } = await obs.call("GetStats");
    if (availableDiskSpace >= LEAST_FREE_MB) return;
    await this.read();
    throw new Refusal("studio_disk_full");
  }

  /** Everything is read again at each change, so that no missed event can leave it wrong. */
  private async read(againAfterMs = RECONNECT_AFTER_MS): Promise<void> {
    const { socket } = this;
    if (!socket?.identified) return;
    const turn = ++this.reads;
    const view = await readObs(socket, this.microphone, this.services.clock);
    if (socket !== this.socket || turn !== this.reads) return;
    this.show(view, null);
    if (view && isSettled(view)) return;
    this.services.clock.after(againAfterMs, () => {
      if (turn === this.reads) this.lifetime.inBackground(this.read());
    });
  }

  private async faultOf(error: unknown): Promise<ErrorCode> {
    if (error instanceof OBSWebSocketError && error.code === WRONG_PASSWORD) {
      return "obs_password_wrong";
    }
    // A browser's refusal looks just like a closed port.
    const isDenied = await this.isLoopbackDenied();
    return isDenied ? "obs_not_allowed" : "obs_unreachable";
  }

  /** The library waits for ever on an OBS that has hung or closed. */
  private inTime<T>(work: Promise<T>): Promise<T> {
    return new Promise((resolve, reject) => {
      const cancel = this.services.clock.after(ANSWER_WITHIN_MS, () =>
        reject(new Refusal("obs_unreachable")),
      );
      work.finally(cancel).then(resolve, reject);
    });
  }

  private hangUp(): void {
    const { socket } = this;
    this.socket = undefined;
    if (socket) this.lifetime.inBackground(socket.disconnect());
  }

  private show(view: ObsView | undefined, fault: ErrorCode | null): void {
    this.view = view;
    this.fault = fault;
  }
}
