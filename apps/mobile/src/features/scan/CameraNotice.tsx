import CameraOff from "lucide-react-native/icons/camera-off";
import { ScrollView, View } from "react-native";
import { Button, Icon, Text, type ButtonProps } from "@/components";

type CameraNoticeProps = { title: string; message: string; action: ButtonProps };

/** Explains, where the viewfinder would be, why there is no camera image. */
export function CameraNotice({ title, message, action }: CameraNoticeProps) {
  return (
    <ScrollView contentContainerClassName="grow items-center justify-center px-8 py-4">
      <View className="mb-4 h-[72px] w-[72px] items-center justify-center rounded-full bg-surface/20">
        <Icon icon={CameraOff} color="surface" size={30} />
      </View>
      <Text role="heading" variant="title" color="surface" className="text-center">
        {title}
      </Text>
      <Text color="control-border" className="mt-1.5 text-center">
        {message}
      </Text>
      <Button variant="secondary" className="mt-5" {...action} />
    </ScrollView>
  );
}
