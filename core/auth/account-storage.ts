import AsyncStorage from "@react-native-async-storage/async-storage";
import { create, type StoreApi, type UseBoundStore } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

const ROOT = "somogo.account.";

let prefix: string | undefined;
const stores: { load(): Promise<void> | void; reset(): void }[] = [];

async function keysUnder(start: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) =>
    key.startsWith(start),
  );
}

/** The signed-in user's corner of AsyncStorage. Signed out, it holds and takes nothing. */
export const accountStorage = {
  getItem: async (key: string): Promise<string | null> =>
    prefix ? AsyncStorage.getItem(prefix + key) : null,
  async setItem(key: string, value: string): Promise<void> {
    if (prefix) await AsyncStorage.setItem(prefix + key, value);
  },
  async removeItem(key: string): Promise<void> {
    if (prefix) await AsyncStorage.removeItem(prefix + key);
  },
  async entries(): Promise<[string, string][]> {
    const start = prefix;
    const pairs = start
      ? await AsyncStorage.multiGet(await keysUnder(start))
      : [];
    return pairs.map(([key, value]) => [key.slice(start?.length), value ?? ""]);
  },
};

/** A Zustand store that survives a restart and is emptied on sign-out. */
export function createAccountStore<State extends object>(
  name: string,
  initial: State,
): UseBoundStore<StoreApi<State>> {
  const store = create<State>()(
    persist(() => initial, {
      name,
      version: 1,
      skipHydration: true,
      storage: createJSONStorage(() => accountStorage),
    }),
  );
  stores.push({
    load: store.persist.rehydrate,
    reset: () => store.setState(initial, true),
  });
  // A store's module may load after sign-in.
  if (prefix) void store.persist.rehydrate();
  return store;
}

/** Opens one user's data, or nobody's, and erases everyone else's. */
export async function switchAccountStorage(
  userId: string | undefined,
): Promise<void> {
  const own = userId && `${ROOT}${userId}.`;
  prefix = undefined;
  for (const store of stores) store.reset();
  const others = (await keysUnder(ROOT)).filter(
    (key) => !own || !key.startsWith(own),
  );
  if (others.length > 0) await AsyncStorage.multiRemove(others);
  prefix = own;
  await Promise.all(stores.map((store) => store.load()));
}
