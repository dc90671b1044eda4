import { useAnswer, useServerEvent } from "../../hooks/useApi";

export function useStickerPacks(): ReturnType<
  typeof useAnswer<"listStickerPacks">
> {
  const query = useAnswer("listStickerPacks", {});
  useServerEvent(
    "art.update",
    ({ kind }) => kind === "sticker" && query.refetch(),
  );
  return query;
}
