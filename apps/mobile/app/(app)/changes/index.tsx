export { ChangeListScreen as default } from "@/features/changes";
