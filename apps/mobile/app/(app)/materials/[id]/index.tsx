export { MaterialScreen as default } from "@/features/stock";
