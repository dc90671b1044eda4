import type { WorkProvider } from "@bandstand/protocol";
import { gitea } from "./gitea";
import { github } from "./github";
import { gitlab } from "./gitlab";
import { jira } from "./jira";
import type { Provider } from "./provider";

export const PROVIDERS: Record<WorkProvider, Provider> = {
  github,
  gitlab,
  gitea,
  jira,
};
