export { WelcomeHeader } from "./WelcomeHeader";
