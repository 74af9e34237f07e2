export { MrpItemScreen as default } from "@/features/manufacturing";
