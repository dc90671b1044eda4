import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { buffer } from "node:stream/consumers";
import PostalMime from "postal-mime";
import { SMTPServer } from "smtp-server";

interface Letter {
  to: string;
  subject: string;
  text: string;
}

interface Mailbox {
  letters: Letter[];
  settings: Record<string, string>;
  stop: () => Promise<void>;
}

/** An SMTP server on loopback that keeps all mail and passes none on. */
export async function startMailbox(
  onLetter?: (letter: Letter) => void,
): Promise<Mailbox> {
  const letters: Letter[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onData(stream, { envelope }, done) {
      const keep = async (): Promise<void> => {
        const { subject = "", text = "" } = await PostalMime.parse(
          await buffer(stream),
        );
        const to = envelope.rcptTo.map(({ address }) => address).join();
        letters.push({ to, subject, text });
        onLetter?.({ to, subject, text });
      };
      keep().then(() => done(), done);
    },
  });
  const server = smtp.listen(0, "127.0.0.1");
  await once(server, "listening");
  return {
    letters,
    settings: {
      SMTP_URL: `smtp://127.0.0.1:${(server.address() as AddressInfo).port}`,
      MAIL_FROM: "Bandstand <bandstand@demo.test>",
    },
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
