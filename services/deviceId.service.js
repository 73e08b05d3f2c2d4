import { getAndroidId, getIosIdForVendorAsync } from 'expo-application';
import { Platform } from 'react-native';

export const getDeviceId = async () =>
  Platform.OS === 'android' ? getAndroidId() : getIosIdForVendorAsync();
