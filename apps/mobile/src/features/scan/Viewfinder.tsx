import { clsx } from "clsx";
import { useTranslation } from "react-i18next";
import { Keyboard, Pressable, View } from "react-native";
import { Text } from "@/components";
import { colors } from "@/theme/tokens";

/** Dims the image outside the frame, so that the frame is visible on a white label. */
const scrimStyle = { boxShadow: `0 0 0 1000px ${colors.camera}b3` };

/** The frame over the camera image. It turns green while a read is being handled. */
export function Viewfinder({ isPaused }: { isPaused: boolean }) {
  const { t } = useTranslation("scan");
  return (
    <Pressable
      accessible={false}
      onPress={() => Keyboard.dismiss()}
      className="flex-1 items-center justify-center p-4"
    >
      <View
        style={scrimStyle}
        className={clsx(
          "h-56 w-60 shrink rounded-[20px] border-[3px]",
          isPaused ? "border-board-green" : "border-surface",
        )}
      />
      {!isPaused && (
        <View className="absolute bottom-4 rounded-sheet bg-camera/80 px-4 py-2">
          <Text color="surface" weight="medium" className="text-center">
            {t("hint")}
          </Text>
        </View>
      )}
    </Pressable>
  );
}
