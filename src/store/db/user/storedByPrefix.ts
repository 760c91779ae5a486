import AsyncStorage from '@react-native-async-storage/async-storage';

/** The JSON values in AsyncStorage whose keys start with `prefix`, by the rest of the key. */
export async function storedByPrefix<Value>(prefix: string): Promise<[string, Value][]> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  return Object.entries(await AsyncStorage.getMany(keys)).flatMap(([key, json]) =>
    json ? [[key.slice(prefix.length), JSON.parse(json) as Value]] : [],
  );
}
