import type { Attachment } from "@bandstand/protocol";

/** The browser shows the download itself, so there is nothing more to tell the user. */
export function saveFile(
  { name }: Pick<Attachment, "name">,
  uri: string,
): Promise<boolean> {
  const link = document.createElement("a");
  link.href = uri;
  link.download = name;
  link.click();
  return Promise.resolve(false);
}

export const shareFile = undefined;
