import { createContext, use } from 'react';

export const ConfirmContext = createContext(null);

/** `await confirm({ title, message, action })` is true if the person goes ahead. */
export const useConfirm = () => use(ConfirmContext);
