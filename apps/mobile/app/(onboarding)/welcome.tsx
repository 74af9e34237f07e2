import { ScrollScreen } from "@/components";

export default function WelcomeRoute() {
  return <ScrollScreen isTab title="Welcome" />;
}
