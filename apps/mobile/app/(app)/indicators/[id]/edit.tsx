export { EditIndicatorScreen as default } from "@/features/indicators";
