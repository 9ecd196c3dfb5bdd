import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { INSTALLATION_ID_KEY } from '../storage/storageKeys.js';
import { createId } from './ids.js';

const HARDWARE_ID_KEY = 'rostrum.device_id';
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/**
 * Returns an id that no other copy of the app's storage has. The secure store is left out of
 * backups but outlives a reinstall on iOS, and AsyncStorage is the reverse, so the id is valid
 * only while both hold it.
 */
export async function getDeviceId() {
  const [secureId, storedId] = await Promise.all([
    SecureStore.getItemAsync(HARDWARE_ID_KEY, KEYCHAIN_OPTIONS),
    AsyncStorage.getItem(INSTALLATION_ID_KEY),
  ]);
  if (secureId !== null && secureId === storedId) return secureId;
  const deviceId = createId();
  await SecureStore.setItemAsync(HARDWARE_ID_KEY, deviceId, KEYCHAIN_OPTIONS);
  await AsyncStorage.setItem(INSTALLATION_ID_KEY, deviceId);
  return deviceId;
}
