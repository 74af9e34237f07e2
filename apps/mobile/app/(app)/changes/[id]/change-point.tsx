export { ChangePointScreen as default } from "@/features/changes";
