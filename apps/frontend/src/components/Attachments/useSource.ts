import type { Attachment, FilePart } from "@bandstand/protocol";
import {
  skipToken,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useProfile } from "../../contexts/profile";

/** The address of one part of an attachment. Without a part, nothing is fetched. */
export function useSource(
  file: Attachment,
  part: FilePart | undefined,
): UseQueryResult<string> {
  const { sources } = useProfile().files;
  return useQuery({
    queryKey: ["source", file.id, file.key, part],
    queryFn: part ? () => sources.uriOf(file, part) : skipToken,
  });
}
