// A phone has no ways out but those that the navigator and the sheets already guard.

export const useBrowserBack: (
  isTaken: boolean,
  onBack: (goOn: () => void) => void,
) => void = () => undefined;

export const useUnloadQuestion: (isAsked: boolean) => void = () => undefined;
