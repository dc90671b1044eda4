import type { Cancel } from "@bandstand/client";
import { pickedFile } from "./blobFile.web";
import type { Receiver } from "./incomingFiles";

const receivers = new Map<Element, Receiver>();

/** A channel and a thread can be open side by side. A dialog keeps what lands in it. */
function nearest({ target }: Event): Receiver | undefined {
  let area = target instanceof Element ? target : null;
  for (; area; area = area.parentElement) {
    for (const [view, receiver] of receivers) {
      if (area.contains(view) && view.checkVisibility()) return receiver;
    }
    if (area.ariaModal) break;
  }
  return undefined;
}

function hover(over?: Receiver): void {
  for (const each of receivers.values()) each.onHover(each === over);
}

function hand(event: Event, data: DataTransfer | null): void {
  hover();
  if (!data?.files.length) return;
  // Otherwise the browser would leave the app to show a dropped file.
  event.preventDefault();
  nearest(event)?.onFiles([...data.files].map(pickedFile));
}

function listen(signal: AbortSignal): void {
  const options = { signal, capture: true };
  addEventListener(
    "paste",
    (event) => {
      // Spreadsheets and word processors copy a picture of the text beside the text.
      const types = event.clipboardData?.types ?? [];
      if (types.includes("text/html") && types.includes("text/plain")) return;
      hand(event, event.clipboardData);
    },
    options,
  );
  addEventListener(
    "dragover",
    (event) => {
      if (!event.dataTransfer?.types.includes("Files")) return;
      event.preventDefault();
      hover(nearest(event));
    },
    options,
  );
  addEventListener(
    "dragleave",
    ({ relatedTarget }) => {
      if (!relatedTarget) hover();
    },
    options,
  );
  addEventListener("drop", (event) => hand(event, event.dataTransfer), options);
}

let listening: AbortController | undefined;

export function receiveFiles(near: Element, receiver: Receiver): Cancel {
  if (receivers.size === 0) listen((listening = new AbortController()).signal);
  receivers.set(near, receiver);
  return () => {
    receivers.delete(near);
    if (receivers.size === 0) listening?.abort();
  };
}
