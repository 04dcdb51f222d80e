import FilePenLine from "lucide-react-native/icons/file-pen-line";

import { FormScreen, FormsScreen } from "#screens";

const sharedOptions = {
  titleKey: "forms:title",
  audiences: ["doctor", "amhp"],
  isAvailable: (user) => user.formsEnabled,
};

export const formsRoutes = [
  {
    ...sharedOptions,
    name: "Forms",
    path: "/forms",
    component: FormsScreen,
    tab: { icon: FilePenLine },
  },
  {
    ...sharedOptions,
    name: "Form",
    path: "/forms/:formId",
    component: FormScreen,
    titleKey: "forms:form",
  },
  {
    ...sharedOptions,
    name: "AssessmentForms",
    path: "/assessments/:assessmentId/forms",
    component: FormsScreen,
  },
];
