export { useDebouncedValue } from "./useDebouncedValue";
export { useDisclosure } from "./useDisclosure";
export { useNow } from "./useNow";
export { useValidatedForm } from "./useValidatedForm";
