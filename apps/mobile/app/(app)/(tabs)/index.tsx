import { ScrollScreen } from "@/components";

export default function HomeRoute() {
  return <ScrollScreen isTab title="Home" />;
}
