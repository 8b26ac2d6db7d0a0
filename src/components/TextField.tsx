import { StyleSheet, View } from "react-native";
import { useAnnouncement } from "@/hooks/app/use-system";
import { ThemedText } from "./ThemedText";
import { ThemedTextInput, type ThemedTextInputProps } from "./ThemedTextInput";

type Props = Omit<ThemedTextInputProps, "isInvalid"> & { errorText?: string };

export function TextField({ errorText, ...inputProps }: Props) {
  useAnnouncement(errorText);
  return (
    <View style={styles.field}>
      <ThemedText aria-hidden variant="label" color="textSecondary">
        {inputProps.label}
      </ThemedText>
      <ThemedTextInput {...inputProps} isInvalid={errorText !== undefined} />
      {errorText !== undefined && (
        <ThemedText role="alert" variant="caption" color="danger">
          {errorText}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
