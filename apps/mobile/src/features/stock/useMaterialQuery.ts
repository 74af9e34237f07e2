import { skipToken, useApiQuery, type Query } from "@/api";
import { useMaterial, useMaterialCatalogue, type CatalogueMaterial } from "@/offline";

/** Reads a material from the offline catalogue, or from the server until the catalogue has it. */
export function useMaterialQuery(id: string): Query<CatalogueMaterial> {
  const catalogue = useMaterialCatalogue();
  const material = useMaterial(id);
  const serverQuery = useApiQuery("getMaterial", material ? skipToken : { id });
  return material ? { ...catalogue, data: material } : serverQuery;
}
