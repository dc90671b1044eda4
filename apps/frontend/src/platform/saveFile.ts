import { Refusal, type Attachment } from "@bandstand/protocol";
import { Directory, File, Paths } from "expo-file-system";
import { Asset, requestPermissionsAsync } from "expo-media-library";
import { shareAsync } from "expo-sharing";

type Described = Pick<Attachment, "name" | "mime" | "kind">;
type Share = (file: Described, uri: string) => Promise<void>;

/** The app that a file is shared with may read it after the sheet has closed. */
const SHARED_FOR_MS = 60_000;

let copies = 0;

/** Lends a copy under the file's own name, which other apps take from the disk. */
async function lend(
  { name }: Described,
  uri: string,
  borrower: (copy: File) => Promise<unknown>,
  lingerMs = 0,
): Promise<void> {
  const folder = new Directory(Paths.cache, "files", `outgoing-${++copies}`);
  folder.create({ intermediates: true, overwrite: true });
  try {
    const copy = new File(folder, name);
    if (uri.startsWith("file:")) await new File(uri).copy(copy);
    else {
      await File.downloadFileAsync(uri, copy).catch(() => {
        throw new Refusal("download_failed");
      });
    }
    await borrower(copy);
  } finally {
    setTimeout(() => {
      if (folder.exists) folder.delete();
    }, lingerMs);
  }
}

const isCancelled = (error: unknown) =>
  error instanceof Error &&
  "code" in error &&
  String(error.code).includes("CANCEL");

/** Pictures and videos go to the gallery, the rest to a folder. True if the user should be told. */
export async function saveFile(file: Described, uri: string): Promise<boolean> {
  if (file.kind !== "file" && file.kind !== "voice") {
    const { granted } = await requestPermissionsAsync(true);
    if (!granted) throw new Refusal("photos_not_allowed");
    await lend(file, uri, (copy) => Asset.create(copy.uri));
    return true;
  }
  try {
    const folder = await Directory.pickDirectoryAsync();
    await lend(file, uri, (copy) => copy.copy(folder));
    return true;
  } catch (error) {
    if (isCancelled(error)) return false;
    throw error;
  }
}

/** Opens the system's share sheet, where there is one. */
export const shareFile: Share | undefined = (file, uri) =>
  lend(file, uri, (copy) => shareAsync(copy.uri), SHARED_FOR_MS);
