import { createSlice, original, type PayloadAction } from "@reduxjs/toolkit";
import type { MaterialChangePage, StockMove } from "@/api/generated/endpoints";
import type { SessionState } from "@/session/sessionSlice";
import { entryAccepted } from "../queue/queueSlice";
import { indexById, type CatalogueMaterial } from "./materialIndex";

/** Above this count the recent stock levels are merged into `materials`. */
const maxRecentLevelCount = 2000;

export type MaterialCatalogue = {
  serverUrl: string;
  /** Large and indexed, so it is replaced only when more than stock has changed. */
  materials: CatalogueMaterial[];
  /** The cursor at which `materials` was last replaced. */
  materialsCursor?: string;
  /** The stock levels that supersede those in `materials`, by material ID. */
  recentLevels: Record<string, number>;
  cursor?: string;
  /** When a synchronisation last completed. Undefined during the first download. */
  syncedAt?: number;
};

type ReceivedPage = { serverUrl: string; page: MaterialChangePage; receivedAt: number };

const emptyCatalogue: MaterialCatalogue = { serverUrl: "", materials: [], recentLevels: {} };

function differsOnlyInStock(stored: CatalogueMaterial | undefined, received: CatalogueMaterial) {
  return (
    stored && JSON.stringify({ ...stored, onHand: received.onHand }) === JSON.stringify(received)
  );
}

function mergeItems(catalogue: MaterialCatalogue, { items, nextCursor }: MaterialChangePage) {
  if (items.length === 0) return catalogue;
  const storedById = indexById(catalogue.materials);
  if (items.every((item) => differsOnlyInStock(storedById.get(item.id), item))) {
    const recentLevels = { ...catalogue.recentLevels };
    for (const { id, onHand } of items) recentLevels[id] = onHand;
    if (Object.keys(recentLevels).length <= maxRecentLevelCount)
      return { ...catalogue, recentLevels };
  }
  const mergedById = new Map(storedById);
  for (const [id, onHand] of Object.entries(catalogue.recentLevels)) {
    const stored = storedById.get(id);
    if (stored) mergedById.set(id, { ...stored, onHand });
  }
  for (const item of items) mergedById.set(item.id, item);
  const materials = [...mergedById.values()];
  return { ...catalogue, materials, materialsCursor: nextCursor, recentLevels: {} };
}

export const materialSlice = createSlice({
  name: "materialCatalogue",
  initialState: emptyCatalogue,
  reducers: {
    catalogueRestored: (_state, action: PayloadAction<MaterialCatalogue>) => action.payload,
    changesReceived(state, { payload }: PayloadAction<ReceivedPage>) {
      const { serverUrl, page, receivedAt } = payload;
      // The draft would wrap each material in a proxy, and miss the memoised index.
      const previous = page.isReset
        ? { ...emptyCatalogue, materialsCursor: page.nextCursor }
        : (original(state) ?? state);
      return {
        ...mergeItems(previous, page),
        serverUrl,
        cursor: page.nextCursor,
        syncedAt: page.hasMore ? previous.syncedAt : receivedAt,
      };
    },
  },
  extraReducers: (builder) => {
    builder.addCase(entryAccepted, (state, { payload: { entry, response } }) => {
      if (entry.kind !== "stockMove" || entry.account.serverUrl !== state.serverUrl) return;
      state.recentLevels[entry.targetId] = (response as StockMove).onHand;
    });
  },
});

export const { catalogueRestored, changesReceived } = materialSlice.actions;

/** Returns the catalogue of the current server. Another server's catalogue reads as empty. */
export function selectCatalogue(state: {
  materialCatalogue: MaterialCatalogue;
  session: SessionState;
}): MaterialCatalogue {
  const { materialCatalogue, session } = state;
  return materialCatalogue.serverUrl === session.serverUrl ? materialCatalogue : emptyCatalogue;
}
