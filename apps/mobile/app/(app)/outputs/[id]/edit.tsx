export { EditOutputScreen as default } from "@/features/outputs";
