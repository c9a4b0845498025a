const MAX_SQL_VARIABLE_COUNT = 999;

export const databases = new Map<string, Map<string, string>>();

function checkVariableCount(keys: string[]) {
  if (keys.length > MAX_SQL_VARIABLE_COUNT) {
    throw new Error("too many SQL variables");
  }
}

/** As in the library, a call can overtake an earlier `setMany` that was not awaited. */
export function createAsyncStorage(name: string) {
  const values = databases.get(name) ?? new Map<string, string>();
  databases.set(name, values);

  return {
    getItem: async (key: string) => values.get(key) ?? null,
    setItem: async (key: string, value: string) => void values.set(key, value),
    getAllKeys: async () => [...values.keys()],
    async getMany(keys: string[]) {
      checkVariableCount(keys);
      return Object.fromEntries(
        keys.map((key) => [key, values.get(key) ?? null]),
      );
    },
    async setMany(entries: Record<string, string>) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      Object.entries(entries).forEach(([key, value]) => values.set(key, value));
    },
    async removeMany(keys: string[]) {
      checkVariableCount(keys);
      keys.forEach((key) => values.delete(key));
    },
  };
}
