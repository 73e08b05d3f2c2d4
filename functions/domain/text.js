import { deburr } from 'es-toolkit';

/** For comparing and searching: "KADIKÖY " and "kadıköy" both become "kadikoy". */
export const foldText = (text) => deburr(text).toLowerCase().replace(/\s+/g, ' ').trim();
