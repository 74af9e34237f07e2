import { zStockMoveInput, type StockMove } from "@/api";
import type { EntryInput } from "@/offline";
import type { InMemoryServer } from "../server/InMemoryServer";
import { refuse } from "../server/refusal";
import { anyTime, createId } from "./builders";

const materialId = createId();

export function buildMoveEntry(direction: StockMove["direction"], quantity: number): EntryInput {
  const body = { materialId, direction, quantity };
  return {
    kind: "stockMove",
    targetId: materialId,
    body,
    title: "O-ring",
    summary: `${direction} ${quantity}`,
  };
}

/** Makes the server keep the stock of one material, and returns its ledger. */
export function serveStock(server: InMemoryServer, onHand: number) {
  const ledger = { onHand, moves: [] as StockMove[] };
  server.respond("createStockMove", ({ body, user }) => {
    const { clientId, direction, quantity } = zStockMoveInput.parse(body);
    if (!user) return refuse("unauthenticated");
    if (direction === "out" && quantity > ledger.onHand) {
      return refuse("insufficient_stock", `Only ${ledger.onHand} in stock`);
    }
    ledger.onHand += direction === "in" ? quantity : -quantity;
    const move: StockMove = {
      id: createId(),
      clientId,
      materialId,
      direction,
      quantity,
      materialCode: "MAT-0012",
      materialName: "O-ring",
      unit: "pcs",
      onHand: ledger.onHand,
      reason: "booking",
      by: user.id,
      author: user,
      at: anyTime,
      receivedAt: anyTime,
    };
    ledger.moves.push(move);
    return move;
  });
  return ledger;
}
