import { useProfile } from "../../contexts/profile";
import type { Whereabouts } from "../../stores/Whereabouts";

export const useWhereabouts = (): Whereabouts => useProfile().whereabouts;
