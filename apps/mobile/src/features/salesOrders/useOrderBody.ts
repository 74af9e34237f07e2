import { useStore } from "react-redux";
import type { z } from "zod";
import { selectMaterial } from "@/offline";
import type { RootState } from "@/store/types";
import type { orderSchema } from "./OrderFields";

/** Returns the function that turns form values into a request body, which names its item by code. */
export function useOrderBody() {
  const store = useStore<RootState>();
  return (values: z.output<typeof orderSchema>, storedItemCode = "") => ({
    ...values,
    itemCode: selectMaterial(store.getState(), values.itemCode.id)?.code ?? storedItemCode,
  });
}
