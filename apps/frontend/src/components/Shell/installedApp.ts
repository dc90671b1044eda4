// On phones, the app store delivers updates and notifications set the badge.
export { reloadAppAsync as restartApp } from "expo";

export const useHasUpdate = (): boolean => false;

export const useIconBadge = (_count: number): void => undefined;
