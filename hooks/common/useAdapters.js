import { createContext, use } from 'react';

export const AdaptersContext = createContext(null);

/** What the entry point handed to the app. */
export const useAdapters = () => use(AdaptersContext);
