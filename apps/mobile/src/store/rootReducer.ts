import { combineSlices } from "@reduxjs/toolkit";
import { baseApi } from "@/api/baseApi";
import { connectivitySlice } from "@/offline/connectivitySlice";
import { draftSlice } from "@/offline/draftSlice";
import { materialSlice } from "@/offline/materials/materialSlice";
import { queueSlice } from "@/offline/queue/queueSlice";
import { responseCacheSlice } from "@/offline/responseCacheSlice";
import { sessionSlice } from "@/session/sessionSlice";

export const rootReducer = combineSlices(
  baseApi,
  connectivitySlice,
  draftSlice,
  materialSlice,
  queueSlice,
  responseCacheSlice,
  sessionSlice,
);
