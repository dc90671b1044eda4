import { accounts } from "./accounts";
import type { Feature } from "./app";
import { pictures } from "./pictures";

export const FEATURES: Feature[] = [accounts, pictures];
