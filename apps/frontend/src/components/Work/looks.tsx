import type { WorkCard, WorkProvider, WorkState } from "@bandstand/protocol";
import Fontisto from "@expo/vector-icons/Fontisto";
import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import { CheckSquareIcon } from "phosphor-react-native/src/icons/CheckSquare";
import { GitMergeIcon } from "phosphor-react-native/src/icons/GitMerge";
import { GitPullRequestIcon } from "phosphor-react-native/src/icons/GitPullRequest";
import { ProhibitIcon } from "phosphor-react-native/src/icons/Prohibit";
import { RadioButtonIcon } from "phosphor-react-native/src/icons/RadioButton";
import { SquareIcon } from "phosphor-react-native/src/icons/Square";
import type { Glyph, Intent } from "../../ui";

function brandMark(name: keyof typeof Fontisto.glyphMap): Glyph {
  return function BrandMark({ size, color }) {
    return <Fontisto name={name} size={Number(size)} color={color} />;
  };
}

/** The set has no mark for Gitea or Forgejo, so Git's stands for both. */
export const PROVIDER_MARKS: Record<WorkProvider, Glyph> = {
  github: brandMark("github"),
  gitlab: brandMark("gitlab"),
  gitea: brandMark("git"),
  jira: brandMark("jira"),
};

export const STATE_INTENTS: Record<WorkState, Intent> = {
  draft: "neutral",
  open: "success",
  closed: "danger",
  done: "info",
  merged: "info",
};

export function glyphOf({
  kind,
  state,
}: Pick<WorkCard, "kind" | "state">): Glyph {
  if (kind === "pr")
    return state === "merged" ? GitMergeIcon : GitPullRequestIcon;
  if (state === "closed") return ProhibitIcon;
  if (kind === "task") return state === "done" ? CheckSquareIcon : SquareIcon;
  return state === "done" ? CheckCircleIcon : RadioButtonIcon;
}

export function hostOf(address: string | null): string {
  return address ? new URL(address).host : "";
}
