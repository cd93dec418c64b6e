import { View } from "react-native";

import type { CuratedRoute } from "../../../domain/schemas/curatedRoute";
import { useExternalLink } from "../../hooks/Common/useExternalLink";
import { IconButton } from "../Common/IconButton";
import { ListRow } from "../Common/ListRow";
import { RouteSection } from "./RouteSection";

interface RouteContactsProps {
  route: CuratedRoute;
}

/** The route's permits and official road reports. */
export function RouteContacts({ route: { permits, roadReports } }: RouteContactsProps) {
  const { openUrl, callPhone } = useExternalLink();
  const renderWebsiteButton = (name: string, url: string | null) =>
    url && (
      <IconButton
        icon="open-outline"
        label={`Open the website for ${name}`}
        variant="tinted"
        onPress={() => openUrl(url)}
      />
    );

  return (
    <>
      {permits.length > 0 && (
        <RouteSection title="Permits and passes">
          <View>
            {permits.map(({ name, note, url }, index) => (
              <ListRow
                key={name}
                title={name}
                subtitle={note}
                divider={index < permits.length - 1}
                trailing={renderWebsiteButton(name, url)}
              />
            ))}
          </View>
        </RouteSection>
      )}
      <RouteSection title="Road reports" detail="Check before you leave">
        <View>
          {roadReports.map(({ authority, phone, url }, index) => (
            <ListRow
              key={authority}
              title={authority}
              subtitle={phone ?? undefined}
              divider={index < roadReports.length - 1}
              trailing={
                <>
                  {phone && (
                    <IconButton
                      icon="call"
                      label={`Call ${authority}`}
                      variant="tinted"
                      onPress={() => callPhone(phone)}
                    />
                  )}
                  {renderWebsiteButton(authority, url)}
                </>
              }
            />
          ))}
        </View>
      </RouteSection>
    </>
  );
}
