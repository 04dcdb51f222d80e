export { CompletionSheet } from "./CompletionSheet";
