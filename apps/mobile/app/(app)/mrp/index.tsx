export { MrpScreen as default } from "@/features/manufacturing";
