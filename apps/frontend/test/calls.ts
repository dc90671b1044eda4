/** A device's call services that only note what they are asked. */
export function quietCalls() {
  const calls = {
    isPhone: true,
    sounds: new Set<string>(),
    /** While a call is on: how the system sees it, and what the system can ask. */
    system: undefined,
    playSound(sound) {
      calls.sounds.add(sound);
      return () => calls.sounds.delete(sound);
    },
    begin(requests) {
      return {
        update: async (view) => void (calls.system = { ...view, ...requests }),
        end: async () => (calls.system = undefined),
      };
    },
  };
  return calls;
}
