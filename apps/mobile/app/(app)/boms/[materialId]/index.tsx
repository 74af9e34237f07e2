export { BomScreen as default } from "@/features/manufacturing";
