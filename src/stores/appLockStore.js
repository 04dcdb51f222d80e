import { create } from "zustand";

export const useAppLockStore = create(() => ({ isUnlocked: false }));
