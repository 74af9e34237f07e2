export { MaterialMovesScreen as default } from "@/features/stock";
