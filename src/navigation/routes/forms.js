export const formsRoutes = [];
