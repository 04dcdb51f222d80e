export const claimsRoutes = [];
