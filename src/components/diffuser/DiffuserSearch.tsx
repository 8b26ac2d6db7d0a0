import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MIN_TARGET_SIZE } from "@/constants/layout";
import { useRecordCount } from "@/hooks/diffusers/use-records";
import { Hero } from "../Hero";
import { Icon } from "../Icon";
import { IconButton } from "../IconButton";
import { ThemedTextInput } from "../ThemedTextInput";

const MAX_COUNT_WITHOUT_SEARCH = 8;

type Props = {
  query: string;
  hasResults: boolean;
  onChange: (query: string) => void;
};

/** Renders nothing for a list that is short enough to scan by eye. */
export function DiffuserSearch({ query, hasResults, onChange }: Props) {
  const { t } = useTranslation();
  const diffuserCount = useRecordCount();
  if (diffuserCount <= MAX_COUNT_WITHOUT_SEARCH && query === "") return null;

  return (
    <>
      <View style={styles.field}>
        <ThemedTextInput
          role="searchbox"
          label={t("list.search")}
          placeholder={t("list.search")}
          returnKeyType="search"
          autoCapitalize="none"
          value={query}
          onChangeText={onChange}
          style={styles.input}
        />
        <View style={styles.searchIcon}>
          <Icon name="search" size={18} color="textSecondary" />
        </View>
        {query !== "" && (
          <View style={styles.clearButton}>
            <IconButton
              icon="close-circle"
              label={t("list.clearSearch")}
              onPress={() => onChange("")}
            />
          </View>
        )}
      </View>
      {!hasResults && (
        <Hero
          title={t("list.noResultsTitle")}
          message={t("list.noResultsMessage", { name: query.trim() })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: "center" },
  input: {
    minHeight: MIN_TARGET_SIZE,
    paddingLeft: 40,
    paddingRight: MIN_TARGET_SIZE,
  },
  searchIcon: { position: "absolute", left: 14, pointerEvents: "none" },
  clearButton: { position: "absolute", right: 0 },
});
