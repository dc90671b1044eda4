import type { Clock } from "@bandstand/client";
import { Refusal, type ErrorCode } from "@bandstand/protocol";
import { OBSWebSocketError, type OBSWebSocket } from "obs-websocket-js/json";

/** obs-websocket's request statuses. */
const STATUS = {
  notReady: 207,
  outputNotRunning: 501,
  notFound: 600,
  invalidState: 604,
};

const REFUSALS: Record<number, ErrorCode> = {
  [STATUS.outputNotRunning]: "replay_stopped",
  [STATUS.notFound]: "scene_unknown",
  [STATUS.invalidState]: "obs_replay_disabled",
};

interface SoundInput {
  name: string;
  isMuted: boolean;
}

export interface ObsView {
  /** In the order of OBS's own list. */
  scenes: string[];
  scene: string;
  inputs: SoundInput[];
  microphone: SoundInput | undefined;
  isBuffering: boolean;
  recordingSince: number | null;
  freeMb: number;
}

export function refusalOfObs(error: unknown): unknown {
  return error instanceof OBSWebSocketError
    ? new Refusal(REFUSALS[error.code] ?? "obs_refused")
    : error;
}

const unless =
  (...statuses: number[]) =>
  (error: unknown): undefined => {
    const isExpected =
      error instanceof OBSWebSocketError && statuses.includes(error.code);
    if (!isExpected) throw error;
  };

/** Asking whether it is muted is the only way to learn that an input has sound. */
async function soundInputs(obs: OBSWebSocket): Promise<SoundInput[]> {
  const { inputs } = await obs.call("GetInputList");
  const asked = inputs.map(async ({ inputName }) => {
    const name = inputName as string;
    const mute = await obs
      .call("GetInputMute", { inputName: name })
      .catch(unless(STATUS.invalidState, STATUS.notFound));
    return mute ? [{ name, isMuted: mute.inputMuted }] : [];
  });
  return (await Promise.all(asked)).flat();
}

/** Gives nothing while OBS is starting or loading a scene collection. */
export async function readObs(
  obs: OBSWebSocket,
  chosenMicrophone: string | undefined,
  clock: Clock,
): Promise<ObsView | undefined> {
  const answers = await Promise.all([
    obs.call("GetSceneList"),
    soundInputs(obs),
    obs.call("GetSpecialInputs"),
    obs.call("GetRecordStatus"),
    obs.call("GetReplayBufferStatus").catch(unless(STATUS.invalidState)),
    obs.call("GetStats"),
  ]).catch(unless(STATUS.notReady));
  if (!answers) return undefined;

  const [list, inputs, special, record, buffer, stats] = answers;
  const microphone = chosenMicrophone ?? special.mic1;
  return {
    scenes: list.scenes.map(({ sceneName }) => sceneName as string).reverse(),
    scene: list.currentProgramSceneName,
    inputs,
    microphone: inputs.find(({ name }) => name === microphone),
    isBuffering: buffer?.outputActive ?? false,
    recordingSince: record.outputActive
      ? clock.now() - record.outputDuration
      : null,
    freeMb: stats.availableDiskSpace,
  };
}
