export { InvalidLinkCard } from "./InvalidLinkCard";
