import ArrowDownToLine from "lucide-react-native/icons/arrow-down-to-line";
import ArrowUpFromLine from "lucide-react-native/icons/arrow-up-from-line";

export const directionIcons = { in: ArrowDownToLine, out: ArrowUpFromLine };
