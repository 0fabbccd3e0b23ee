import type { Session, User } from '@mining-permits/contract/schemas/accounts';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: null as Session | null,
  reducers: {
    opened: (_, { payload }: PayloadAction<Session>) => payload,
    userChanged: (session, { payload }: PayloadAction<User>) =>
      session && { ...session, user: payload },
    closed: () => null,
  },
});
