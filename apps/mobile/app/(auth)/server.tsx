export { ServerScreen as default } from "@/features/auth";
