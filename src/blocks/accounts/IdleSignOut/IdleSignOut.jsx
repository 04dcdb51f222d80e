/** The phone stays signed in while idle: it has the app lock instead. */
export function IdleSignOut() {
  return null;
}
