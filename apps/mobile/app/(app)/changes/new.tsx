export { NewChangeScreen as default } from "@/features/changes";
