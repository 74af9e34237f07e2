export { NewTaskScreen as default } from "@/features/topics";
