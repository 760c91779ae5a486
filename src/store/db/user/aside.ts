import AsyncStorage from '@react-native-async-storage/async-storage';

/**
 * Changes on their way to the database, which the next start stores if this run cannot. A closing
 * tab cannot wait for the database's worker, but in a browser this is localStorage, which is
 * written before the call returns.
 */
export interface Aside<Value> {
  keep(name: string, value: Value): Promise<void>;
  drop(name: string): Promise<void>;
  list(): Promise<[name: string, value: Value][]>;
}

/** For each key with a write under way, the value that must follow it, if there is one. */
const underWay = new Map<string, { next?: string | null; done: Promise<void> }>();

/** Android runs AsyncStorage's calls in any order, so a key has one write under way at a time. */
function store(key: string, value: string | null): Promise<void> {
  const running = underWay.get(key);
  if (running) {
    running.next = value;
    return running.done;
  }
  const write = async (json: string | null): Promise<void> =>
    json === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, json);
  const done = write(value).finally(() => {
    const next = underWay.get(key)?.next;
    underWay.delete(key);
    return next === undefined ? undefined : store(key, next);
  });
  underWay.set(key, { done });
  return done;
}

export function aside<Value>(prefix: string): Aside<Value> {
  return {
    keep: (name, value) => store(prefix + name, JSON.stringify(value)),
    drop: (name) => store(prefix + name, null),
    async list() {
      await Promise.allSettled([...underWay.values()].map(({ done }) => done));
      const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
      return Object.entries(await AsyncStorage.getMany(keys)).flatMap(([key, json]) =>
        json ? [[key.slice(prefix.length), JSON.parse(json) as Value]] : [],
      );
    },
  };
}
