import { resolve } from "node:path";
import { z } from "zod";
import type { Feature } from "./app";
import { FEATURES } from "./features";
import type { Services } from "./services";
import { systemClock } from "./services/clock";
import {
  openBus,
  openDatabase,
  openFiles,
  openLog,
  openSecret,
  openState,
} from "./services/open";
import { coreSettings, type Settings } from "./settings";

/** Checks the settings of every feature. An empty variable counts as unset. */
export function readSettings(
  environment: Record<string, string | undefined>,
): Settings {
  const given = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value),
  );
  const results = [
    coreSettings,
    ...FEATURES.flatMap((feature) => feature.settings ?? []),
  ].map((schema) => schema.safeParse(given));

  const issues = results.flatMap((result) => result.error?.issues ?? []);
  if (issues.length > 0) {
    throw new Error(`Check these settings:\n${z.prettifyError({ issues })}`);
  }
  const settings = {} as Settings;
  for (const { data } of results) Object.assign(settings, data);

  // npm runs a script in its workspace, and says in INIT_CWD where it was typed.
  const from = given.INIT_CWD ?? ".";
  settings.DATA_DIR = resolve(from, settings.DATA_DIR);
  for (const path of ["WEB_DIR", "TLS_CERT_FILE", "TLS_KEY_FILE"] as const)
    settings[path] &&= resolve(from, settings[path]);
  return settings;
}

/** Opens the real adapter for each service that is not handed in. */
export async function openServices(
  settings: Settings,
  given: Partial<Services> = {},
): Promise<Services> {
  const clock = given.clock ?? systemClock;
  const openers: NonNullable<Feature["services"]> = {
    clock: () => clock,
    logStream: openLog,
    secret: openSecret,
    database: openDatabase,
    files: openFiles,
    bus: openBus,
    state: () => openState(settings, clock),
  };
  for (const feature of FEATURES) Object.assign(openers, feature.services);

  const services = { ...given };
  for (const name of Object.keys(openers) as (keyof Services)[]) {
    const service = given[name] ?? (await openers[name]?.(settings));
    Object.assign(services, { [name]: service });
  }
  return services as Services;
}

/** Closes each service that has a `close`, last opened first. */
export async function closeServices(services: Services): Promise<void> {
  const opened = Object.values(services) as (
    { close?: () => unknown } | undefined
  )[];
  for (const service of opened.reverse()) await service?.close?.();
}
