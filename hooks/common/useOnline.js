import { useSyncExternalStore } from 'react';
import { isOnline, watchConnection } from '../../services/connection.service';

export const useOnline = () => useSyncExternalStore(watchConnection, isOnline);
