import SearchIcon from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";
import { colors } from "@/theme/tokens";
import { Icon } from "../Icon";
import { IconButton } from "../IconButton";
import type { Search } from "./useSearch";

export function SearchBox({ search, autoFocus }: { search: Search; autoFocus?: boolean }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2 rounded-control bg-separator pl-3">
      <Icon icon={SearchIcon} size={18} />
      <TextInput
        role="searchbox"
        aria-label={t("search")}
        placeholder={t("search")}
        placeholderTextColor={colors.secondary}
        value={search.text}
        onChangeText={search.setText}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        maxFontSizeMultiplier={2}
        maxLength={200}
        returnKeyType="search"
        className="min-h-11 min-w-0 flex-1 font-regular text-[16px] text-text outline-none"
      />
      {search.text !== "" && (
        <IconButton icon={X} label={t("clearSearch")} onPress={() => search.setText("")} />
      )}
    </View>
  );
}
