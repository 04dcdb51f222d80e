import { SignInScreen } from "#screens";

export const accountsRoutes = [
  {
    name: "SignIn",
    path: "/sign-in",
    component: SignInScreen,
    titleKey: "accounts:signIn.title",
    audiences: ["signedOut"],
  },
];
