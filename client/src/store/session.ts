import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export interface Credentials {
  token: string;
  userId: string;
}

interface SessionState {
  credentials?: Credentials;
  /** The server ended the session, not the user. */
  expired?: boolean;
}

export const sessionSlice = createSlice({
  name: "session",
  initialState: {} as SessionState,
  reducers: {
    signedIn: (_, { payload }: PayloadAction<Credentials>) => ({ credentials: payload }),
    signedOut: () => ({}),
    sessionExpired: () => ({ expired: true }),
  },
});

export const { signedIn, signedOut, sessionExpired } = sessionSlice.actions;
