export * from "./useLocation";
