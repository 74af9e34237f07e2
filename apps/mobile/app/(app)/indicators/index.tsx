export { IndicatorListScreen as default } from "@/features/indicators";
