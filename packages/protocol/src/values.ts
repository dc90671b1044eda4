import { z } from "zod";

export const id = z.guid();

/** An instant, in ISO 8601 and UTC. */
export const instant = z.iso.datetime();

/** A whole number that may arrive as text, in a query string. */
export const queryInteger = z.coerce.number<number>().int().nonnegative();
