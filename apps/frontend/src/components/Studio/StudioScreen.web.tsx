import { useQuery } from "@tanstack/react-query";
import { canRunStudio } from "../../platform/studio/support";
import { offline } from "../../stores/files/offline";
import { Slider } from "../../ui/dragged";
import { askToStop } from "../Live/StageControls";
import { StreamChat } from "../Live/StreamChat";
import { StreamSetupForm } from "../Live/StreamSetupForm";
import { StreamStatus } from "../Live/StreamStatus";
import { StreamTrouble } from "../Live/StreamTrouble";
import { DeckKeys } from "../Remote/DeckKeys";
import { LentContext } from "./lent";
import { NoStudioScreen } from "./NoStudioScreen";
import { Opening } from "./Opening";
import { chatReader } from "./readChat";

/** Handed to the studio, since Metro would move them into the start-up script if both chunks imported them. */
export const LENT = {
  askToStop,
  chatReader,
  DeckKeys,
  Slider,
  StreamChat,
  StreamSetupForm,
  StreamStatus,
  StreamTrouble,
};

/** The studio is fetched only by those who open it. */
function FetchedStudio() {
  const { data, error, refetch } = useQuery({
    queryKey: ["studio"],
    queryFn: () => import("./RunningStudio.web").catch(offline),
    staleTime: "static",
    gcTime: Infinity,
  });
  if (!data) return <Opening error={error} onRetry={refetch} />;
  return (
    <LentContext value={LENT}>
      <data.RunningStudio />
    </LentContext>
  );
}

export const StudioScreen = canRunStudio ? FetchedStudio : NoStudioScreen;
