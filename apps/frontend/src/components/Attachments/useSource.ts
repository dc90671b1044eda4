import type { Attachment, FilePart } from "@bandstand/protocol";
import {
  skipToken,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useEffect } from "react";
import { useProfile } from "../../contexts/profile";
import type { FileRef } from "../../stores/files/PlainCopies";
import type { StagedFile } from "../../stores/files/StagedFile";

/** Keeps an encrypted file readable, once it is opened, until the component goes. */
export function useHold(
  { id, key }: FileRef,
  part: FilePart | undefined,
): void {
  const { plain } = useProfile().files;
  useEffect(
    () => (key && part ? plain.hold({ id, key }, part) : undefined),
    [plain, id, key, part],
  );
}

function useAddress(
  place: "host" | "device",
  file: FileRef,
  part: FilePart | undefined,
  locate: (part: FilePart) => Promise<string>,
): UseQueryResult<string> {
  useHold(file, part);
  return useQuery({
    queryKey: ["source", place, file.id, file.key, part],
    queryFn: part ? () => locate(part) : skipToken,
    // A decrypted copy's address must not outlast the copy.
    gcTime: file.key ? 0 : undefined,
  });
}

/** The address of one part of an attachment. Without a part, nothing is fetched. */
export function useSource(
  file: Attachment,
  part: FilePart | undefined,
): UseQueryResult<string> {
  const { sources } = useProfile().files;
  return useAddress("host", file, part, (which) => sources.uriOf(file, which));
}

export function useStagedPreview(file: StagedFile): UseQueryResult<string> {
  return useAddress("device", file.info, "preview", (part) => file.uriOf(part));
}
