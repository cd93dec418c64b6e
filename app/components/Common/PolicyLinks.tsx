import { StyleSheet, View } from "react-native";
import { useOpenPage } from "../../hooks/Common/useOpenPage";
import { Button } from "./Button";

interface PolicyLinksProps {
  color: string;
}

export function PolicyLinks({ color }: PolicyLinksProps) {
  const openPage = useOpenPage();
  const linkProps = { variant: "plain", size: "small", color } as const;
  return (
    <View style={styles.row}>
      <Button label="Terms of use" onPress={() => openPage("terms")} {...linkProps} />
      <Button label="Privacy" onPress={() => openPage("privacy")} {...linkProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
});
