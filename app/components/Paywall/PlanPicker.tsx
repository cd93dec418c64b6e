import { StyleSheet, View } from "react-native";
import { RADIUS, SPACING } from "../../constants/layout";
import { useTheme } from "../../contexts/ThemeContext";
import type { BillingPlan } from "../../services/Billing";
import { AppText } from "../Common/AppText";
import { Icon } from "../Common/Icon";
import { PressableScale } from "../Common/PressableScale";

const PLAN_NAMES: Record<BillingPlan["period"], string> = { month: "Monthly", year: "Yearly" };

interface PlanPickerProps {
  plans: BillingPlan[];
  selectedPlan: BillingPlan;
  onSelect: (plan: BillingPlan) => void;
}

export function PlanPicker({ plans, selectedPlan, onSelect }: PlanPickerProps) {
  const { colors } = useTheme();
  return (
    <View accessibilityRole="radiogroup" accessibilityLabel="Plan" style={styles.row}>
      {plans.map((plan) => {
        const isSelected = plan.id === selectedPlan.id;
        return (
          <PressableScale
            key={plan.id}
            accessibilityRole="radio"
            accessibilityLabel={`${PLAN_NAMES[plan.period]}, ${plan.priceLabel} a ${plan.period}`}
            aria-checked={isSelected}
            onPress={() => onSelect(plan)}
            style={[
              styles.plan,
              isSelected
                ? { borderColor: colors.primary, backgroundColor: colors.tones.primary.background }
                : { borderColor: colors.border },
            ]}
          >
            <View style={styles.heading}>
              <AppText variant="labelStrong">{PLAN_NAMES[plan.period]}</AppText>
              <Icon
                name={isSelected ? "checkmark-circle" : "ellipse-outline"}
                color={isSelected ? colors.primary : colors.control}
              />
            </View>
            <AppText variant="title" tabular>
              {plan.priceLabel}
            </AppText>
            <AppText variant="caption" tone="muted">
              a {plan.period}
            </AppText>
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.md },
  plan: {
    flexGrow: 1,
    minWidth: "45%",
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 2,
  },
  heading: { flexDirection: "row", justifyContent: "space-between", gap: SPACING.sm },
});
