export * from "./FormStatusBadge";
export * from "./PaperFormsNotice";
export * from "./PrintedForm";
export * from "./SignaturePad";
