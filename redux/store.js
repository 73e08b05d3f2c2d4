import AsyncStorage from '@react-native-async-storage/async-storage';
import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import { deviceSlice } from './deviceSlice';
import { sessionSlice } from './sessionSlice';

export function createAppStore() {
  const persistence = { key: 'tallydoor', version: 1, storage: AsyncStorage, timeout: 0 };
  const store = configureStore({
    reducer: persistReducer(persistence, combineSlices(sessionSlice, deviceSlice)),
    middleware: () => [],
  });
  return { store, persistor: persistStore(store) };
}
