export { ImportScreen as default } from "@/features/spreadsheets";
