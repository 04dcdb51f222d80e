import { create } from "zustand";

/**
 * What the AMHP entered on Search, per assessment. The screens above Search read
 * it here, because a postcode must not appear in a route's params.
 */
export const useSearchStore = create((set) => ({
  inputByScope: {},
  updateInput: (scope, changes) =>
    set(({ inputByScope }) => ({
      inputByScope: {
        ...inputByScope,
        [scope]: { ...inputByScope[scope], ...changes },
      },
    })),
  moveInput: (fromScope, toScope) =>
    set(({ inputByScope: { [fromScope]: input, ...others } }) => ({
      inputByScope: { ...others, [toScope]: input },
    })),
  clearInputs: () => set({ inputByScope: {} }),
}));
