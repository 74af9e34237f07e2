export { ActualListScreen as default } from "@/features/indicators";
