import { accountSchema } from "@bandstand/protocol";
import { action, makeObservable, observable } from "mobx";
import type { z } from "zod";
import type { Services } from "./services";
import { Shelf } from "./storage/Shelf";

const KEY = "appearance";

const choicesSchema = accountSchema
  .pick({ theme: true, textScale: true, locale: true })
  .partial();
export type AppearanceChoices = z.infer<typeof choicesSchema>;

/** Belongs to the device, since the sign-in screen needs it before any account. */
export class Appearance {
  /** Null follows the device's light or dark setting. */
  theme: string | null = null;
  textScale = 1;
  /** Absent until chosen: the device's language is used. */
  locale: string | undefined = undefined;
  private readonly shelf: Shelf<AppearanceChoices>;

  constructor(services: Services) {
    this.shelf = new Shelf(services.preferences, "", choicesSchema);
    makeObservable<this, "apply">(this, {
      theme: observable,
      textScale: observable,
      locale: observable,
      apply: action,
    });
  }

  async restore(): Promise<void> {
    this.apply((await this.shelf.get(KEY)) ?? {});
  }

  choose(choices: AppearanceChoices): Promise<void> {
    this.apply(choices);
    const { theme, textScale, locale } = this;
    return this.shelf.put(KEY, { theme, textScale, locale });
  }

  private apply({
    theme = this.theme,
    textScale = this.textScale,
    locale = this.locale,
  }: AppearanceChoices): void {
    Object.assign(this, { theme, textScale, locale });
  }
}
