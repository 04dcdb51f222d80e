export const ROLES = ["doctor", "amhp", "admin"];

export const EVERYONE = ["signedOut", "waiting", "secondFactorSetup", ...ROLES];

/** Returns the one audience that `user` is in, which decides their routes. */
export function getAudience(user) {
  if (!user) return "signedOut";
  if (user.status !== "verified") return "waiting";
  return user.isSecondFactorSetupRequired ? "secondFactorSetup" : user.role;
}
