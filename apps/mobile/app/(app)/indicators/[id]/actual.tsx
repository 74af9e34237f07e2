export { ActualScreen as default } from "@/features/indicators";
