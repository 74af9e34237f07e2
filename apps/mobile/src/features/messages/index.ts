export { MessagesScreen } from "./MessagesScreen";
export { ReminderStrip } from "./ReminderStrip";
export { useUnreadBadge } from "./useUnreadBadge";
