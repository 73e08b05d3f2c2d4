import * as SecureStore from 'expo-secure-store';

import { getReactNativePersistence } from 'firebase/auth';

const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

// Firebase's keys hold colons and brackets, which SecureStore refuses.
const safe = (key) => key.replace(/[^\w.-]/g, '_');

export const signInStore = getReactNativePersistence({
  getItem: (key) => SecureStore.getItemAsync(safe(key), OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(safe(key), value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(safe(key), OPTIONS),
});
