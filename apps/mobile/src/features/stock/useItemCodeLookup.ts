import { api } from "@/api";
import type { PickedItem } from "@/components";
import { useAppDispatch } from "@/store/hooks";

/** Requests name an item by its code, which may have changed since a draft picked the item. */
export function useItemCodeLookup() {
  const dispatch = useAppDispatch();
  return async function getItemCode({ id }: PickedItem): Promise<string> {
    const options = { subscribe: false, forceRefetch: true };
    return (await dispatch(api.endpoints.getMaterial.initiate({ id }, options)).unwrap()).code;
  };
}
