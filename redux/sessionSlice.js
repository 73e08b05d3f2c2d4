import { createSlice } from '@reduxjs/toolkit';
import { isEqual } from 'es-toolkit';

// Android reads at most 2 MB from one AsyncStorage entry.
const MOST_COPIES = 24;

/** Who is signed in, and the copies of what they last read. The copies go when they do. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState: { isKnown: false, account: null, wasKiosk: false, copies: {} },
  reducers: {
    accountChanged: (state, { payload: account }) =>
      state.isKnown && isEqual(state.account, account)
        ? state
        : { isKnown: true, account, wasKiosk: Boolean(state.account?.isKiosk), copies: {} },
    copyStored({ copies }, { payload: { key, data } }) {
      delete copies[key];
      if (data !== undefined) copies[key] = data;
      for (const oldest of Object.keys(copies).slice(0, -MOST_COPIES)) delete copies[oldest];
    },
  },
});

export const { accountChanged, copyStored } = sessionSlice.actions;
