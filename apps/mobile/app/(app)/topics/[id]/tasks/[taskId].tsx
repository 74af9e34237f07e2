export { EditTaskScreen as default } from "@/features/topics";
