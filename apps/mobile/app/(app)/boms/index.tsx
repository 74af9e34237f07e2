export { BomListScreen as default } from "@/features/manufacturing";
