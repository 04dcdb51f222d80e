export * from "./DataTable";
export * from "./PagedList";
