export { EditTaskScreen } from "./editor/EditTaskScreen";
export { EditTopicScreen } from "./editor/EditTopicScreen";
export { NewTaskScreen } from "./editor/NewTaskScreen";
export { NewTopicScreen } from "./editor/NewTopicScreen";
export { RootCauseScreen } from "./editor/RootCauseScreen";
export { SourceTopics } from "./list/SourceTopics";
export { TopicListScreen } from "./list/TopicListScreen";
export { TopicScreen } from "./detail/TopicScreen";
