import { useQuery } from "@tanstack/react-query";

/** Loads a lazy chunk. Unlike React.lazy, it can retry a failed download. */
export function useModuleQuery(moduleName, importModule) {
  return useQuery({
    queryKey: ["modules", moduleName],
    queryFn: importModule,
    staleTime: "static",
    structuralSharing: false,
  });
}
