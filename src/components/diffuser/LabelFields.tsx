import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, type TextInput } from "react-native";
import { foldText } from "@/domain/text-input";
import type { LabelsForm } from "@/hooks/diffusers/use-labels-form";
import { Card } from "../Card";
import { Chip } from "../Chip";
import { TextField } from "../TextField";

type Props = { form: LabelsForm; onSubmit: () => void };

export function LabelFields({ form, onSubmit }: Props) {
  const { t } = useTranslation();
  const spaceInputRef = useRef<TextInput>(null);

  return (
    <Card>
      <TextField
        autoFocus
        label={t("naming.name")}
        placeholder={t("naming.namePlaceholder")}
        returnKeyType="next"
        submitBehavior="submit"
        value={form.nameText}
        onChangeText={form.setNameText}
        onSubmitEditing={() => spaceInputRef.current?.focus()}
        errorText={form.nameError && t(`naming.${form.nameError}`)}
      />
      <TextField
        ref={spaceInputRef}
        label={t("naming.space")}
        placeholder={t("naming.spacePlaceholder")}
        returnKeyType="done"
        value={form.spaceText}
        onChangeText={form.setSpaceText}
        onSubmitEditing={onSubmit}
        errorText={form.spaceError && t(`naming.${form.spaceError}`)}
      />
      {form.existingSpaceLabels.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.suggestions}
        >
          {form.existingSpaceLabels.map((label) => {
            const isSelected = foldText(label) === foldText(form.spaceText);
            return (
              <Chip
                key={label}
                role="radio"
                label={label}
                spokenLabel={t("naming.useSpace", { name: label })}
                isSelected={isSelected}
                onPress={() => form.setSpaceText(isSelected ? "" : label)}
                style={styles.suggestion}
              />
            );
          })}
        </ScrollView>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  suggestions: { gap: 6 },
  suggestion: { paddingHorizontal: 14 },
});
