export { NewPlanLineScreen as default } from "@/features/manufacturing";
