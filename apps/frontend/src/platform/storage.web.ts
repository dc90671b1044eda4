import { createStore, delMany, get, promisifyRequest, set } from "idb-keyval";
import type { KeyValueStore } from "../stores/services";

// On the web, AsyncStorage is localStorage, which fills at about 5 MB.
const database = createStore("bandstand", "values");

export const storage: KeyValueStore = {
  get: (key) => get<string>(key, database),
  set: (key, value) => set(key, value, database),
  remove: (keys) => delMany(keys, database),
  keys: (prefix) =>
    database("readonly", async (values) => {
      const range = IDBKeyRange.bound(prefix, `${prefix}\uFFFF`);
      return (await promisifyRequest(values.getAllKeys(range))) as string[];
    }),
};
