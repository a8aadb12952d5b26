import { configureStore } from "@reduxjs/toolkit";
import { api } from "../services/api";
import { connectionSlice } from "./connection";
import { preferencesSlice } from "./preferences";
import { sessionSlice } from "./session";

export const createStore = () =>
  configureStore({
    reducer: {
      api: api.reducer,
      connection: connectionSlice.reducer,
      preferences: preferencesSlice.reducer,
      session: sessionSlice.reducer,
    },
    // An upload's input holds a file, which cannot be serialised.
    middleware: (defaults) => defaults({ serializableCheck: false }).concat(api.middleware),
    devTools: __DEV__,
  });

export type AppStore = ReturnType<typeof createStore>;
export type AppState = ReturnType<AppStore["getState"]>;
