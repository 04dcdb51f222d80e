/** A browser offers neither protection, so the website signs out when idle. */
export const deviceSecurity = {
  canAuthenticate: async () => false,
  authenticateOwner: async () => false,
  hideFromTaskSwitcher: async () => {},
};
