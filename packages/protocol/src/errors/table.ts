/** By code: the HTTP status, and the English sentence that people are shown. */
export type ErrorTable = Record<string, { status: number; message: string }>;

export function error(status: number, message: string): ErrorTable[string] {
  return { status, message };
}
