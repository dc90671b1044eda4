import { startMailbox } from "./mailbox";
import { startModel } from "./model";
import { startProvider } from "./provider";

export { listenOnLoopback } from "./listen";
export { startMailbox, startModel, startProvider };

/** Starts a sign-in provider, a mailbox that prints and an AI service, and gives the settings that lead to them. */
export async function startAccountStandIns(
  publicUrl: string,
): Promise<Record<string, string>> {
  // People are known by their provider's address, so it must be the same at each start.
  const providerPort = 10_000 + (Number(new URL(publicUrl).port) % 20_000);
  const provider = await startProvider(publicUrl, providerPort);
  const mailbox = await startMailbox(({ to, subject, text }) =>
    console.log(`\nMail for ${to}: ${subject}\n\n${text}`),
  );
  const model = await startModel();
  return { ...provider.settings, ...mailbox.settings, ...model.settings };
}
