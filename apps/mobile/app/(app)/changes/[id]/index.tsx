export { ChangeScreen as default } from "@/features/changes";
