import { ScrollScreen } from "@/components";

export default function CheckRoute() {
  return <ScrollScreen isTab title="Check" />;
}
