import AsyncStorage from "@react-native-async-storage/async-storage";
import { parse, stringify } from "superjson";

/** Every key holds the format version and the uid, so that one account never reads another's entries. */
function getKeyPrefix(uid: string): string {
  return `v1/${uid}/`;
}

/** Returns the stored value, or undefined if there is none. A corrupt entry is deleted. */
export async function readUserValue(uid: string, name: string): Promise<unknown> {
  try {
    const text = await AsyncStorage.getItem(getKeyPrefix(uid) + name);
    return text === null ? undefined : parse(text);
  } catch {
    await removeUserValues(uid, [name]);
    return undefined;
  }
}

/** Stores `value`, which may hold `Date`s, and returns its length in characters. */
export async function writeUserValue(uid: string, name: string, value: unknown): Promise<number> {
  const text = stringify(value);
  await AsyncStorage.setItem(getKeyPrefix(uid) + name, text);
  return text.length;
}

export async function removeUserValues(uid: string, names: string[]): Promise<void> {
  if (names.length > 0)
    await AsyncStorage.multiRemove(names.map((name) => getKeyPrefix(uid) + name));
}

/** Deletes the entries of `uid` whose name starts with `namePrefix`; by default all of them. */
export async function clearUserValues(uid: string, namePrefix = ""): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) =>
    key.startsWith(getKeyPrefix(uid) + namePrefix),
  );
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
