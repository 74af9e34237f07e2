export { EditTaskScreen } from "./EditTaskScreen";
export { EditTopicScreen } from "./EditTopicScreen";
export { NewTaskScreen } from "./NewTaskScreen";
export { NewTopicScreen } from "./NewTopicScreen";
export { RootCauseScreen } from "./RootCauseScreen";
export { SourceTopics } from "./SourceTopics";
export { TopicListScreen } from "./TopicListScreen";
export { TopicScreen } from "./TopicScreen";
