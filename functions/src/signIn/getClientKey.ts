const IPV6_GROUP_COUNT = 8;
const PREFIX_GROUP_COUNT = 4;

/** Restores the zero groups that "::" stands for. */
function listIpv6Groups(address: string): string[] {
  const [head, tail = []] = address.split("::").map((half) => half.split(":").filter(Boolean));
  const zeroGroups = Array.from(
    { length: IPV6_GROUP_COUNT - head.length - tail.length },
    () => "0",
  );
  return [...head, ...zeroGroups, ...tail];
}

/**
 * Identifies the client by the last X-Forwarded-For entry, which Google's front end appends; the
 * client can forge the earlier ones. An IPv6 client is identified by its /64 prefix.
 */
export function getClientKey(forwardedFor = ""): string {
  const address = forwardedFor.slice(forwardedFor.lastIndexOf(",") + 1).trim();
  const isIpv6 = address.includes(":") && !address.includes(".");
  return isIpv6 ? listIpv6Groups(address).slice(0, PREFIX_GROUP_COUNT).join(":") : address;
}
