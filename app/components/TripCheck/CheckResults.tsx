import { useState } from "react";
import { View } from "react-native";

import type { Itinerary } from "../../../domain/schemas/itinerary";
import type { TripCheck } from "../../../domain/tripCheck/checkTrip";
import type { Finding, Fix } from "../../../domain/tripCheck/findings";
import { selectHeadline } from "../../../domain/tripCheck/summarizeCheck";
import { FindingRow } from "./FindingRow";
import { FindingSheet } from "./FindingSheet";
import { FuelOverview } from "./FuelOverview";
import { HeadlineCard } from "./HeadlineCard";

interface CheckResultsProps {
  trip: Itinerary;
  check: TripCheck;
  onFix(fix: Fix): void;
}

export function CheckResults({ trip, check, onFix }: CheckResultsProps) {
  const [openId, setOpenId] = useState<string | null>(null);
  const headline = selectHeadline(check);
  const openFinding = check.findings.find(({ id }) => id === openId);
  const rows = check.findings.filter((finding) => finding !== headline);

  function renderRow(finding: Finding) {
    const openDetails = () => setOpenId(finding.id);
    return <FindingRow key={finding.id} finding={finding} onOpen={openDetails} onFix={onFix} />;
  }

  return (
    <>
      <HeadlineCard finding={headline} onOpen={() => setOpenId(headline.id)} onFix={onFix} />
      <FuelOverview trip={trip} check={check} />
      <View>
        {/* The fuel verdict stays beside the strip that illustrates it. */}
        {rows.filter(({ topic }) => topic === "fuel").map(renderRow)}
        {rows.filter(({ topic }) => topic !== "fuel").map(renderRow)}
      </View>
      {openFinding && (
        <FindingSheet finding={openFinding} onFix={onFix} onClose={() => setOpenId(null)} />
      )}
    </>
  );
}
