import { StyleSheet } from "react-native";

import { SPACING } from "../../constants/layout";
import { useTheme } from "../../contexts/ThemeContext";
import { IconButton } from "./IconButton";
import { TextField, type TextFieldProps } from "./TextField";

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps) {
  const { colors } = useTheme();
  return (
    <TextField
      hideLabel
      icon="search-outline"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        props.value !== "" && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            variant="plain"
            color={colors.muted}
            onPress={() => props.onChangeText("")}
            style={styles.clear}
          />
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  clear: { marginRight: -SPACING.sm },
});
