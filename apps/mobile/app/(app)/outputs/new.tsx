export { NewOutputScreen as default } from "@/features/outputs";
