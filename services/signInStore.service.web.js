export { indexedDBLocalPersistence as signInStore } from 'firebase/auth';
