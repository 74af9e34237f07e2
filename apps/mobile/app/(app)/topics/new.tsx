export { NewTopicScreen as default } from "@/features/topics";
