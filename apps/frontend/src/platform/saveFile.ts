import { Refusal, type Attachment } from "@bandstand/protocol";
import { Directory, File, Paths } from "expo-file-system";
import { Asset, requestPermissionsAsync } from "expo-media-library";
import { shareAsync } from "expo-sharing";

type Described = Pick<Attachment, "name" | "mime" | "kind">;
type Share = (file: Described, uri: string) => Promise<void>;

/** Other apps take a file's name from the disk. Only the latest copy is kept. */
async function namedCopy({ name }: Described, uri: string): Promise<File> {
  const folder = new Directory(Paths.cache, "outgoing");
  if (folder.exists) folder.delete();
  folder.create();

  const copy = new File(folder, name);
  if (uri.startsWith("file:")) await new File(uri).copy(copy);
  else {
    await File.downloadFileAsync(uri, copy).catch(() => {
      throw new Refusal("download_failed");
    });
  }
  return copy;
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
    await Asset.create((await namedCopy(file, uri)).uri);
    return true;
  }
  try {
    const folder = await Directory.pickDirectoryAsync();
    await (await namedCopy(file, uri)).copy(folder);
    return true;
  } catch (error) {
    if (isCancelled(error)) return false;
    throw error;
  }
}

/** Opens the system's share sheet, where there is one. */
export const shareFile: Share | undefined = async (file, uri) =>
  shareAsync((await namedCopy(file, uri)).uri);
