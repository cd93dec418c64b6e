import { View } from "react-native";
import { describeOmissions } from "../../../domain/download/describeOmissions";
import type { Coverage } from "../../../domain/schemas/download";
import { ListRow } from "../Common/ListRow";
import { Notice } from "../Common/Notice";

interface DownloadContentsProps {
  coverage: Coverage;
}

/** What a download holds, and what it leaves out. */
export function DownloadContents({ coverage }: DownloadContentsProps) {
  const omissions = describeOmissions(coverage);
  return (
    <>
      {omissions && (
        <Notice icon="map-outline" title="Some detail is left out" message={omissions} />
      )}
      <View>
        <ListRow
          icon="map"
          title="Maps"
          subtitle={omissions ? "An overview, with some close-ups" : "Close up, the whole way"}
        />
        <ListRow icon="navigate" title="Route and stops" subtitle="With road notes and warnings" />
        <ListRow
          icon="gas-station"
          title="Roads and places"
          subtitle="All of Australia, to search and replan"
          divider={false}
        />
      </View>
    </>
  );
}
