export { PlanListScreen as default } from "@/features/manufacturing";
