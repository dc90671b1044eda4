import { nodeTransport } from "@bandstand/dev-host";
import { Wire } from "./wire";

/** Gets every object that the host says, innermost first, and may give another in its place. */
type Lie = (value) => unknown;

/** The real backend, as a device would meet it if its operator rewrote what it says. */
export class DishonestHost {
  lie: Lie = () => undefined;
  readonly wire = new Wire();

  readonly services = {
    openSocket: this.wire.openSocket,
    fetch: async (url: string, init: RequestInit) => {
      const answer = await nodeTransport.fetch(url, init);
      const text = await answer.text();
      return new Response(text ? this.retell(text) : null, {
        status: answer.status,
      });
    },
  };

  constructor() {
    this.wire.inbound = (frame, pass) => pass(this.retell(frame));
  }

  private retell(json: string): string {
    const told = JSON.parse(
      json,
      (_, value) =>
        (typeof value === "object" && value && this.lie(value)) || value,
    );
    return JSON.stringify(told);
  }
}
