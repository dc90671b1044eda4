import { Refusal } from "@bandstand/protocol";
import type { MediaDevice, Rtc } from "../stores/rtc";

const KINDS: Record<MediaDeviceKind, MediaDevice["kind"]> = {
  audioinput: "microphone",
  videoinput: "camera",
  audiooutput: "speaker",
};

/** Browsers say the first, and react-native-webrtc the second. */
const DENIALS = ["NotAllowedError", "SecurityError"];

type Capture = Pick<Rtc, "openMicrophone" | "openCamera" | "listDevices">;

/** The part of capture that phones and browsers do alike. */
export function captureFrom(
  devices: () => MediaDevices,
  pin: (deviceId: string) => ConstrainDOMString,
): Capture {
  async function listDevices(): Promise<MediaDevice[]> {
    return (await devices().enumerateDevices())
      .filter(({ deviceId }) => deviceId !== "")
      .map(({ kind, deviceId: id, label }) => ({
        kind: KINDS[kind],
        id,
        label,
      }));
  }

  async function open(
    source: "microphone" | "camera",
    deviceId: string | undefined,
    wishes: MediaTrackConstraints,
  ): Promise<MediaStreamTrack> {
    let isDenied = false;
    try {
      const chosen =
        deviceId && (await listDevices()).find(({ id }) => id === deviceId);
      const stream = await devices().getUserMedia({
        [source === "camera" ? "video" : "audio"]: chosen
          ? { ...wishes, deviceId: pin(chosen.id) }
          : wishes,
      });
      const [track] = stream.getTracks();
      if (track) return track;
    } catch (error) {
      isDenied = DENIALS.includes((error as Error).name);
    }
    throw new Refusal(`${source}_${isDenied ? "not_allowed" : "unavailable"}`);
  }

  return {
    listDevices,
    openMicrophone: (deviceId) =>
      open("microphone", deviceId, {
        echoCancellation: true,
        noiseSuppression: true,
        autoGainControl: true,
      }),
    openCamera: ({ deviceId, facing = "user", width, height, frameRate }) =>
      open("camera", deviceId, {
        width,
        height,
        frameRate,
        facingMode: facing,
      }),
  };
}
