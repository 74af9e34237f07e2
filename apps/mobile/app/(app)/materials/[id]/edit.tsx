export { EditMaterialScreen as default } from "@/features/stock";
