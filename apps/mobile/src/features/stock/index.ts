export { useMaterial, type CatalogueMaterial } from "@/offline";
export { MaterialField, toPickedMaterial, useMaterialSource } from "./MaterialField";
