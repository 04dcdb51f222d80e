export * from "./useApplication";
export * from "./useAuthentication";
export * from "./useCredentials";
export * from "./useDevices";
export { useIdleTimeout } from "./useIdleTimeout";
export { useProfileQuery, useUpdateProfileMutation } from "./useProfile";
export { useProfileForm } from "./useProfileForm";
export * from "./useSecondFactor";
