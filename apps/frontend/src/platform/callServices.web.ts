import type { Cancel } from "@bandstand/client";
import { Asset } from "expo-asset";
import type { CallServices, KeyPress, Sound } from "../stores/calls/device";
import { SOUNDS } from "./sounds";

function playSound(sound: Sound): Cancel {
  const { asset, loop } = SOUNDS[sound];
  const audio = new Audio(Asset.fromModule(asset).uri);
  audio.loop = loop;
  // A browser keeps a page silent until it has been touched. The call is still shown.
  audio.autoplay = true;
  return () => {
    audio.autoplay = false;
    audio.pause();
  };
}

function isTyping({ key, target }: KeyboardEvent): boolean {
  return (
    key.length === 1 &&
    target instanceof HTMLElement &&
    (target.isContentEditable || target.matches("input, textarea"))
  );
}

function watchKeys(listener: (press: KeyPress) => void): Cancel {
  const down = new Set<string>();
  const lift = (code: string): void => {
    if (down.delete(code)) listener({ code, isDown: false });
  };
  const press = (event: KeyboardEvent): void => {
    if (event.repeat || isTyping(event)) return;
    down.add(event.code);
    listener({ code: event.code, isDown: true });
  };
  const watching = new AbortController();
  const { signal } = watching;
  addEventListener("keydown", press, { signal, capture: true });
  addEventListener("keyup", ({ code }) => lift(code), {
    signal,
    capture: true,
  });
  // A key that is let go in another window is never reported.
  addEventListener("blur", () => down.forEach(lift), { signal });
  return () => watching.abort();
}

export const callServices: CallServices = {
  isPhone: false,
  playSound,
  watchKeys: matchMedia("(pointer: coarse)").matches ? undefined : watchKeys,
  // A browser keeps a call going by itself. All that is left is to say goodbye when the page closes.
  begin({ leave }) {
    addEventListener("pagehide", leave);
    return {
      update: () => Promise.resolve(),
      end() {
        removeEventListener("pagehide", leave);
        return Promise.resolve();
      },
    };
  },
};
