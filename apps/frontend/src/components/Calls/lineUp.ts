import type { Participant } from "@bandstand/protocol";

export const HANDFUL = 12;

/** A handful keep their places. In a crowd, those who can be seen or heard come first. */
export function lineUp(participants: Participant[]): Participant[] {
  if (participants.length <= HANDFUL) return participants;
  const presence = ({ video, screen, audio }: Participant): number =>
    video || screen ? 2 : Number(audio);
  return [...participants].sort((a, b) => presence(b) - presence(a));
}
