import { useQuery } from "@tanstack/react-query";

import { getReports } from "#services";

export function useReportsQuery({ from, to }) {
  return useQuery({
    queryKey: ["reports", from, to],
    queryFn: () => getReports({ from, to }),
  });
}
