import CircleCheck from "lucide-react-native/icons/circle-check";
import Ruler from "lucide-react-native/icons/ruler";
import Trash from "lucide-react-native/icons/trash";
import Wrench from "lucide-react-native/icons/wrench";

export const tilesByDisposition = {
  use_as_is: { icon: CircleCheck, tone: "success" },
  rework: { icon: Wrench, tone: "info" },
  scrap: { icon: Trash, tone: "danger" },
  measurement_error: { icon: Ruler, tone: "neutral" },
} as const;
