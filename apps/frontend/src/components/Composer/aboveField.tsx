import type { ComponentType } from "react";
import type { Chat } from "../Chat/Chat.types";
import { DraftBanner } from "./DraftBanner";

/** What can stand above the field, from the top. Each draws nothing until it has something to show. */
export const ABOVE_FIELD: ComponentType<{ chat: Chat }>[] = [DraftBanner];
