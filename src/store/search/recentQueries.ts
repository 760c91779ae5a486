import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'recent-queries';
const MOST_KEPT = 20;

export interface RecentQuery {
  query: string;
  searchedAt: number;
}

/** Newest first. */
export async function readRecentQueries(): Promise<RecentQuery[]> {
  return JSON.parse((await AsyncStorage.getItem(KEY)) ?? '[]') as RecentQuery[];
}

export async function rememberQuery(query: string): Promise<void> {
  const others = (await readRecentQueries()).filter((recent) => recent.query !== query);
  const kept = [{ query, searchedAt: Date.now() }, ...others].slice(0, MOST_KEPT);
  await AsyncStorage.setItem(KEY, JSON.stringify(kept));
}

export function forgetQueries(): Promise<void> {
  return AsyncStorage.removeItem(KEY);
}
