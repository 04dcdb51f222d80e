export { SignatureDrawing } from "./SignatureDrawing";
