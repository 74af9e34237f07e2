export { BookScreen as default } from "@/features/stock";
