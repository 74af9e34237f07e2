export { EditBomLineScreen as default } from "@/features/manufacturing";
