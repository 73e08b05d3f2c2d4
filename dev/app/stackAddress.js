// The emulators run on the computer that served this bundle.
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { portsFrom } from '../addresses';

const origin = Platform.OS === 'web' ? window.location.host : Constants.expoConfig.hostUri;
const [name, appPort] = origin.split(':');

export const host = name;
export const ports = portsFrom(appPort);
export const sideServer = `http://${host}:${ports.mailbox}`;

/** An option in the query of the address at which a browser opened the app. */
export const startOption = (option) =>
  Platform.OS === 'web' && new URLSearchParams(window.location.search).get(option);
