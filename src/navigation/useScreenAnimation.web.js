/** Pages of the website change without a transition. */
export function useScreenAnimation() {
  return "none";
}
