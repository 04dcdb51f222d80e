export { FormStatusBadge } from "./FormStatusBadge";
