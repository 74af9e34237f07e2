export { EditTopicScreen as default } from "@/features/topics";
