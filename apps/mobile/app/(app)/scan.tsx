export { ScanScreen as default } from "@/features/stock";
