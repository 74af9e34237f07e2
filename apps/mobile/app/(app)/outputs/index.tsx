export { OutputListScreen as default } from "@/features/outputs";
