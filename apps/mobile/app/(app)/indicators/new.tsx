export { NewIndicatorScreen as default } from "@/features/indicators";
