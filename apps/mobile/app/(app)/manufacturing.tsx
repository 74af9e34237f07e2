export { ManufacturingScreen as default } from "@/features/manufacturing";
