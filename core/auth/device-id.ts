import AsyncStorage from "@react-native-async-storage/async-storage";
import { DEVICE_HEADER } from "@/contract/endpoint";
import { randomKey } from "@/helpers/random-key";

const DEVICE_KEY = "somogo.device";

/** Goes with every call that asks for a code or gives one back. */
export async function deviceHeader(): Promise<Record<string, string>> {
  const id = (await AsyncStorage.getItem(DEVICE_KEY)) ?? randomKey();
  await AsyncStorage.setItem(DEVICE_KEY, id);
  return { [DEVICE_HEADER]: id };
}
