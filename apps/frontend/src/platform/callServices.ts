import type { Cancel } from "@bandstand/client";
import { AndroidForegroundServiceType as ServiceType } from "@notifee/react-native";
import { createAudioPlayer } from "expo-audio";
import {
  AppState,
  NativeEventEmitter,
  NativeModules,
  Platform,
  Vibration,
  type NativeModule,
} from "react-native";
import InCallManager from "react-native-incall-manager";
import { t } from "../i18n";
import type {
  CallServices,
  Sound,
  SystemCall,
  SystemRequests,
} from "../stores/calls/device";
import { claimAudio, isAudioInUse } from "./audioSession";
import { keepRunning } from "./foregroundService";
import { SOUNDS } from "./sounds";

const RING_PATTERN_MS = [0, 600, 2400];
const CHIME_MS = 1500;

function play(sound: Sound): Cancel {
  const { asset, loop } = SOUNDS[sound];
  // Otherwise the end of a chime would end the call's audio session on iOS.
  const player = createAudioPlayer(asset, { keepAudioSessionActive: true });
  let isOver = false;
  const stop = (): void => {
    if (isOver) return;
    isOver = true;
    player.pause();
    player.release();
    if (sound === "ring") Vibration.cancel();
  };
  player.loop = loop;
  player.addListener("playbackStatusUpdate", ({ didJustFinish }) => {
    if (didJustFinish && !loop) stop();
  });
  player.play();
  if (sound === "ring") Vibration.vibrate(RING_PATTERN_MS, true);
  return stop;
}

/** Heeds silent mode, plays over other apps' sound, and gives way to any of this app's. */
function chime(): Cancel {
  if (isAudioInUse() || AppState.currentState !== "active")
    return () => undefined;
  const audio = claimAudio("chime");
  // The system refuses it during a cellular call, which is as it should be.
  const playing = audio.ready
    .then(() => play("message"))
    .catch(() => undefined);
  const end = () =>
    void playing.then((stop) => stop?.()).finally(audio.release);
  // In silent mode Android never starts it, and so never says that it is over.
  setTimeout(end, CHIME_MS);
  return end;
}

function ring(): Cancel {
  const stop = play("ring");
  const audio = claimAudio("selfManaged");
  return () => {
    stop();
    audio.release();
  };
}

function playSound(sound: Sound): Cancel {
  if (sound === "message") return chime();
  return sound === "ring" ? ring() : play(sound);
}

function listenToSystem({ resume, setHeadset }: SystemRequests) {
  const system = new NativeEventEmitter(
    NativeModules.InCallManager as NativeModule,
  );
  // On iOS, WebRTC itself recovers from an interruption.
  if (Platform.OS === "ios") {
    void InCallManager.getIsWiredHeadsetPluggedIn().then((answer) =>
      setHeadset(answer.isWiredHeadsetPluggedIn),
    );
    return [
      system.addListener("WiredHeadset", (event: { isPlugged: boolean }) =>
        setHeadset(event.isPlugged),
      ),
    ];
  }
  return [
    system.addListener(
      "onAudioDeviceChanged",
      (event: { availableAudioDeviceList: string }) =>
        setHeadset(/BLUETOOTH|HEADSET/.test(event.availableAudioDeviceList)),
    ),
    system.addListener("onAudioFocusChange", (event: { eventText: string }) => {
      if (event.eventText === "AUDIOFOCUS_GAIN") resume();
    }),
  ];
}

function begin(requests: SystemRequests): SystemCall {
  const subscriptions = listenToSystem(requests);
  const audio = claimAudio("selfManaged");
  const types = new Set([ServiceType.FOREGROUND_SERVICE_TYPE_MEDIA_PLAYBACK]);
  // Anything but a boolean lets the system choose, and so a headset win.
  const forceSpeaker = (flag: true | null) =>
    InCallManager.setForceSpeakerphoneOn(flag as boolean);
  let hasStarted = false;

  return {
    update({ hasMicrophone, muted, loudspeaker }) {
      if (!hasStarted) InCallManager.start({ media: "audio" });
      hasStarted = true;
      forceSpeaker(loudspeaker || null);
      // Android grants this only on screen and with the permission, so it is never given back.
      if (hasMicrophone)
        types.add(ServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE);

      const mute = {
        id: "mute",
        title: t(muted ? "calls:controls.unmute" : "calls:controls.mute"),
        onPress: requests.toggleMute,
      };
      const leave = {
        id: "leave",
        title: t("calls:controls.leave"),
        onPress: requests.leave,
      };
      return keepRunning("call", {
        title: t("calls:system.inCall"),
        body: t(muted ? "calls:system.muted" : "calls:system.live"),
        types: [...types],
        actions: hasMicrophone ? [mute, leave] : [leave],
      });
    },
    end() {
      for (const subscription of subscriptions) subscription.remove();
      InCallManager.stop();
      audio.release();
      return keepRunning("call");
    },
  };
}

export const callServices: CallServices = { isPhone: true, playSound, begin };
