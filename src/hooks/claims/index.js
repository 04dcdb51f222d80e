export * from "./useDownloadMutation";
export * from "./useOrganisations";
