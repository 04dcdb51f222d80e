export { KeyboardAvoidingView, KeyboardProvider } from "./Keyboard";
