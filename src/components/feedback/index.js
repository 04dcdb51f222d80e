export * from "./Banner";
export * from "./EmptyState";
export * from "./ErrorBanner";
export * from "./ErrorState";
export * from "./ProgressBar";
export * from "./QueryView";
export * from "./Skeleton";
export * from "./ToastHost";
