export { OutputDetailScreen as default } from "@/features/outputs";
