export { NewMaterialScreen as default } from "@/features/stock";
