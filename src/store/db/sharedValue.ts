import AsyncStorage from '@react-native-async-storage/async-storage';

/** A value of this device's. Once a write has finished, every tab reads what it wrote. */
export interface SharedValue<Value> {
  read: () => Promise<Value | null>;
  write: (value: Value) => Promise<void>;
}

export function sharedValue<Value>(key: string): SharedValue<Value> {
  return {
    read: async () => JSON.parse((await AsyncStorage.getItem(key)) ?? 'null') as Value | null,
    write: (value) => AsyncStorage.setItem(key, JSON.stringify(value)),
  };
}
