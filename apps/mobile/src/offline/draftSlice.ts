import { createSlice, isAnyOf, type PayloadAction } from "@reduxjs/toolkit";
import { sessionEnded, sessionStarted } from "@/session/sessionSlice";

/** The values of unsaved forms, by draft key. */
type Drafts = Record<string, Record<string, unknown>>;

const initialState: Drafts = {};

export const draftSlice = createSlice({
  name: "drafts",
  initialState,
  reducers: {
    draftsRestored: (_state, action: PayloadAction<Drafts>) => action.payload,
    draftSaved(state, action: PayloadAction<{ draftKey: string; values: Drafts[string] }>) {
      state[action.payload.draftKey] = action.payload.values;
    },
    draftRemoved(state, action: PayloadAction<string>) {
      delete state[action.payload];
    },
  },
  extraReducers: (builder) => {
    builder.addMatcher(isAnyOf(sessionStarted, sessionEnded), () => initialState);
  },
});

export const { draftsRestored, draftSaved, draftRemoved } = draftSlice.actions;
