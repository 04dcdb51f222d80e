export { EmailConfirmationNotice } from "./EmailConfirmationNotice";
