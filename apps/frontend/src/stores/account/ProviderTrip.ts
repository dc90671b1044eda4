import { Refusal } from "@bandstand/protocol";
import { makeObservable, observableRef, runInAction } from "mobx";
import { z } from "zod";
import type { Device } from "../Device";
import { parseStored } from "../storage/Shelf";

const KEY = "provider-trip";

const tripSchema = z.object({
  host: z.string(),
  verifier: z.string(),
  /** Where in the app to go afterwards. */
  next: z.string().optional(),
  invite: z.string().optional(),
  /** The profile whose user is proving who they are, instead of signing in. */
  confirms: z.string().optional(),
});
type Trip = z.infer<typeof tripSchema>;

/** A visit to a host's sign-in provider. It is stored, because the PC app is unloaded meanwhile. */
export class ProviderTrip {
  /** A fresh sign-in, which confirms one action. */
  proof: { profileId: string; providerToken: string } | undefined = undefined;
  private returned: { ticket?: string; trip: Promise<Trip> } | undefined;

  constructor(private readonly device: Device) {
    makeObservable(this, { proof: observableRef });
  }

  /** Gives the address to visit. */
  async begin(
    returnTo: "phone" | "pc",
    trip: Omit<Trip, "verifier">,
  ): Promise<string> {
    const { device } = this;
    if (!trip.confirms) device.requireRoom();
    // A provider that remembers someone would only bring back the account that is here.
    const afresh = device.profiles.some(({ host }) => host === trip.host);
    const { url, verifier } = await device
      .apiFor(trip.host)
      .beginProviderSignIn({ returnTo, afresh });
    await device.services.secrets.set(
      KEY,
      JSON.stringify({ ...trip, verifier }),
    );
    this.returned = undefined;
    return url;
  }

  /** Android hands a ticket over twice, and signing in draws the screen anew, so repeats share one outcome. */
  finish(ticket: string | undefined): Promise<Trip> {
    if (!this.returned || this.returned.ticket !== ticket)
      this.returned = { ticket, trip: this.redeem(ticket) };
    return this.returned.trip;
  }

  /** It works once. */
  takeProof(): string | undefined {
    const { proof } = this;
    runInAction(() => (this.proof = undefined));
    return proof?.providerToken;
  }

  private async redeem(ticket: string | undefined): Promise<Trip> {
    const { device } = this;
    const { secrets, deviceName } = device.services;
    const trip = parseStored(tripSchema, await secrets.get(KEY));
    await secrets.remove([KEY]);
    if (!trip || !ticket) throw new Refusal("sign_in_unfinished");

    const { host, invite, confirms: profileId } = trip;
    const providerToken = `${ticket}.${trip.verifier}`;
    if (profileId) {
      runInAction(() => (this.proof = { profileId, providerToken }));
    } else {
      const api = device.apiFor(host);
      await device.adopt(
        host,
        await api.register({ providerToken, invite, deviceName }),
      );
    }
    return trip;
  }
}
