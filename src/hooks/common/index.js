export { useDebouncedValue } from "./useDebouncedValue";
export { useDisclosure } from "./useDisclosure";
export { useFirstDefinedValue } from "./useFirstDefinedValue";
export { useNow } from "./useNow";
export { useValidatedForm } from "./useValidatedForm";
