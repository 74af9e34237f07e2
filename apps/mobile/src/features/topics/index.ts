export { EditTopicScreen } from "./EditTopicScreen";
export { NewTopicScreen } from "./NewTopicScreen";
export { RootCauseScreen } from "./RootCauseScreen";
export { TopicListScreen } from "./TopicListScreen";
export { TopicRow } from "./TopicRow";
export { TopicScreen } from "./TopicScreen";
export { EditTaskScreen, NewTaskScreen } from "./taskScreens";
