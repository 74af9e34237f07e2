export { DoScreen as default } from "@/features/doHub";
