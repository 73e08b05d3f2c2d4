import { randomUUID } from 'expo-crypto';

const KEY = 'tallydoor.device-id';

/** A browser has no id of its own, so it keeps a random one, also over a sign-out. */
export async function getDeviceId() {
  if (!localStorage.getItem(KEY)) localStorage.setItem(KEY, randomUUID());
  return localStorage.getItem(KEY);
}
