import { formatQuantity } from "@/formatting";

/** "+2 pcs" or "−5 pcs" */
export function formatStockChange(quantity: number, unit: string): string {
  return `${quantity < 0 ? "−" : "+"}${formatQuantity(Math.abs(quantity), unit)}`;
}
