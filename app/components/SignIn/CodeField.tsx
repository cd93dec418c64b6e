import { StyleSheet } from "react-native";
import { FONT_FAMILY } from "../../constants/typography";
import { TextField, type TextFieldProps } from "../Common/TextField";

/** A field for a sign-in code or a referral code. */
export function CodeField(props: TextFieldProps) {
  return (
    <TextField
      autoCapitalize="characters"
      autoCorrect={false}
      spellCheck={false}
      returnKeyType="done"
      style={props.value ? styles.code : undefined}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: FONT_FAMILY.semibold, letterSpacing: 3 },
});
