import { createContext } from "react";

/** True inside a popover, where lists drop their cards and sit closer. */
export const Dense = createContext(false);
