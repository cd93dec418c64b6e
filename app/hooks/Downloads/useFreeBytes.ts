import { useQuery } from "@tanstack/react-query";
import { useServices } from "../../contexts/RuntimeContext";

/** The phone's free space when the component mounted. Null while unknown. */
export function useFreeBytes(): number | null {
  const { fileStore } = useServices();
  const query = useQuery({
    queryKey: ["freeBytes"],
    queryFn: () => fileStore.getFreeBytes(),
    gcTime: 0,
  });
  return query.data ?? null;
}
