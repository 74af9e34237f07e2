export { CheckActScreen as default } from "@/features/checkAct";
