import { ScrollScreen } from "@/components";

export default function MessagesRoute() {
  return <ScrollScreen isTab title="Messages" />;
}
