import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

const STORAGE_KEY = 'installation-id';

/** Returns a random id that is created on first use and lasts until the app is uninstalled. */
export async function getInstallationId(): Promise<string> {
  const storedId = await AsyncStorage.getItem(STORAGE_KEY);
  if (storedId) return storedId;
  const id = randomUUID();
  await AsyncStorage.setItem(STORAGE_KEY, id);
  return id;
}
