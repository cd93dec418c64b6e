import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/layout";
import { useSignIn } from "../../hooks/SignIn/useSignIn";
import { Button } from "../Common/Button";

const PROVIDERS = [
  { provider: "apple", label: "Apple", icon: "logo-apple" },
  { provider: "google", label: "Google", icon: "logo-google" },
] as const;

export function ProviderButtons() {
  const { activity, signInWithProvider } = useSignIn();
  return (
    <View style={styles.row}>
      {PROVIDERS.map(({ provider, label, icon }) => (
        <Button
          key={provider}
          label={label}
          accessibilityLabel={`Sign in with ${label}`}
          icon={icon}
          variant="light"
          loading={activity === provider}
          onPress={() => signInWithProvider(provider)}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.md },
  button: { flexGrow: 1, minWidth: "45%" },
});
