import type { ComponentType } from "react";
import type { SectionProps } from "./section.types";

/** The Integrations page, from top to bottom. */
export const SECTIONS: Record<string, ComponentType<SectionProps>> = {};
