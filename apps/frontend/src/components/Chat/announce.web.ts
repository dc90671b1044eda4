const MOST_WAITING = 5;

const region = document.body.appendChild(document.createElement("div"));
region.ariaLive = "polite";
region.style.position = "fixed";

/** The words are a label and not text, which keeps them out of Find and of copied selections. */
export function announce(words: string): void {
  const item = document.createElement("div");
  item.role = "img";
  item.ariaLabel = words;
  region.append(item);
  if (region.childElementCount > MOST_WAITING) region.firstChild?.remove();
}
