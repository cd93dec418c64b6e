import type { Finding, Fix } from "../../../domain/tripCheck/findings";
import { SEVERITY_TONES, TOPIC_ICONS } from "../../constants/tripCheck";
import { AppText } from "../Common/AppText";
import { Button } from "../Common/Button";
import { Notice } from "../Common/Notice";
import { runAfterModalDismissal } from "../Common/runAfterModalDismissal";
import { Sheet } from "../Common/Sheet";

interface FindingSheetProps {
  finding: Finding;
  onFix(fix: Fix): void;
  onClose(): void;
}

export function FindingSheet({ finding, onFix, onClose }: FindingSheetProps) {
  const { topic, severity, title, message, details = [], fixes = [] } = finding;

  function closeAndFix(fix: Fix) {
    onClose();
    runAfterModalDismissal(() => onFix(fix));
  }

  return (
    <Sheet visible title={title} onClose={onClose} testID="finding-sheet">
      <Notice tone={SEVERITY_TONES[severity]} icon={TOPIC_ICONS[topic]} message={message} />
      {details.map((detail, index) => (
        <AppText key={index}>{detail}</AppText>
      ))}
      {fixes.map((fix, index) => (
        <Button
          key={fix.label}
          label={fix.label}
          variant={index === 0 ? "primary" : "tinted"}
          onPress={() => closeAndFix(fix)}
        />
      ))}
    </Sheet>
  );
}
