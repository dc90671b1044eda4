import type { ComponentType } from "react";
import { WorkToolsSection } from "../WorkTools/WorkToolsSection";
import type { SectionProps } from "./section.types";
import { StreamingSection } from "./StreamingSection";

/** The Integrations page, from top to bottom. */
export const SECTIONS: Record<string, ComponentType<SectionProps>> = {
  streaming: StreamingSection,
  work: WorkToolsSection,
};
