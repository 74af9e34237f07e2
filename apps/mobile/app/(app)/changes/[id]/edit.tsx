export { EditChangeScreen as default } from "@/features/changes";
