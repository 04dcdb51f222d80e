export { FormQuestions } from "./FormQuestions";
