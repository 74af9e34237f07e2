export { NewBomLineScreen as default } from "@/features/manufacturing";
