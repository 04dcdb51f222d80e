export { DeleteDraftButton } from "./DeleteDraftButton";
