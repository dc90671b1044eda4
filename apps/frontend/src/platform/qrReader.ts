/** Phones have a QR reader built in. */
export function prepareQrReader(): Promise<void> {
  return Promise.resolve();
}
