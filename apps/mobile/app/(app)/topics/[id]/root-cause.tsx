export { RootCauseScreen as default } from "@/features/topics";
