import { ScrollScreen } from "@/components";

export default function DoRoute() {
  return <ScrollScreen isTab title="Do" />;
}
