/** On a phone, the code is only ever loaded by launching the app. */
export const isColdStart = (): boolean => true;
