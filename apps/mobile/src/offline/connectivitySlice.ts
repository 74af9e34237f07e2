import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

/** Whether the last request reached the server. NetInfo only prompts a request. */
export const connectivitySlice = createSlice({
  name: "connectivity",
  initialState: { isOnline: true },
  reducers: {
    connectivityObserved(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
  },
});

export const { connectivityObserved } = connectivitySlice.actions;
