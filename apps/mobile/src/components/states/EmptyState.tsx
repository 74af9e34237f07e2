import { View } from "react-native";
import { Button, type ButtonProps } from "../Button";
import { Icon, type IconComponent } from "../Icon";
import { Text } from "../Text";

export type EmptyStateProps = {
  icon: IconComponent;
  title: string;
  message: string;
  action?: ButtonProps | false;
};

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  return (
    <View className="items-center px-8 py-20">
      <View className="mb-4 h-[72px] w-[72px] items-center justify-center rounded-full bg-info-soft">
        <Icon icon={icon} color="primary" size={30} />
      </View>
      <Text role="heading" variant="title" className="text-center">
        {title}
      </Text>
      <Text color="secondary" className="mt-1.5 text-center">
        {message}
      </Text>
      {action && <Button className="mt-5" {...action} />}
    </View>
  );
}
