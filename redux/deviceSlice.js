import { createSlice } from '@reduxjs/toolkit';
import { SECOND } from '@tallydoor/functions/domain/time';

/** What belongs to this device, whoever is signed in. */
export const deviceSlice = createSlice({
  name: 'device',
  initialState: { appearance: 'system', language: null, clockOffset: 0 },
  reducers: {
    preferenceChosen: (state, { payload }) => ({ ...state, ...payload }),
    clockCompared(state, { payload: offset }) {
      // A smaller difference is the network's jitter, and not worth a redraw.
      if (Math.abs(offset - state.clockOffset) > SECOND / 2) state.clockOffset = offset;
    },
  },
});

export const { preferenceChosen, clockCompared } = deviceSlice.actions;
