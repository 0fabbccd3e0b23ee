import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Tone } from '../theme';

interface Toast {
  message: string;
  tone: Tone;
}

export const toastSlice = createSlice({
  name: 'toast',
  initialState: null as Toast | null,
  reducers: {
    shown: (_, { payload }: PayloadAction<Toast>) => payload,
    hidden: () => null,
  },
});
