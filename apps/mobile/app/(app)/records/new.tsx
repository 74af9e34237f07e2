export { TemplateChoiceScreen as default } from "@/features/records";
