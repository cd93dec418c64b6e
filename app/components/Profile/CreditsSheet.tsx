import { formatDateWithYear } from "../../../domain/format/dates";
import { useCatalogManifest } from "../../hooks/Catalog/useCatalogManifest";
import { AppText } from "../Common/AppText";
import { Notice } from "../Common/Notice";
import { SectionHeader } from "../Common/SectionHeader";
import { Sheet } from "../Common/Sheet";

interface CreditsSheetProps {
  onClose: () => void;
}

export function CreditsSheet({ onClose }: CreditsSheetProps) {
  const manifest = useCatalogManifest();
  return (
    <Sheet
      visible
      title="Data credits"
      subtitle={
        manifest?.dataDate ? `Data from ${formatDateWithYear(manifest.dataDate)}` : undefined
      }
      onClose={onClose}
    >
      <SectionHeader title="Roads and places" size="small" />
      {manifest ? (
        <AppText variant="label" tone="muted" selectable>
          {manifest.attribution.trim()}
        </AppText>
      ) : (
        <Notice message="These credits arrive with the place data, once you have signal." />
      )}
      <SectionHeader title="Maps" size="small" />
      <AppText variant="label" tone="muted">
        © Mapbox, © OpenStreetMap contributors
      </AppText>
    </Sheet>
  );
}
