import type { App } from "../app";
import type { Settings } from "../settings";

/** What a command works with. */
export interface Terminal {
  settings: Settings;
  /** Opens the host's data, which a running backend may be using too. */
  open: () => Promise<App>;
  print: (line: string) => void;
}

export interface AdminCommand {
  /** What follows its name: `<required>` words, then `[optional]` ones. */
  takes: string[];
  summary: string;
  run: (terminal: Terminal, ...words: string[]) => Promise<void>;
}
