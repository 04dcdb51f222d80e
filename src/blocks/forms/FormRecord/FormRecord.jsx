import { Column, PrintedForm, QueryView } from "#components";
import { useFormPreviewQuery } from "#hooks";

import { FormSigners } from "../FormSigners";
import { RelatedForms } from "../RelatedForms";
import { FormStatusNotice } from "./FormStatusNotice";

/** A form for reading: its state, its signers and its printed wording. */
export function FormRecord({ form, onOpenForm }) {
  const previewQuery = useFormPreviewQuery(form);
  return (
    <Column>
      <FormStatusNotice form={form} />
      <FormSigners form={form} />
      <RelatedForms form={form} onOpenForm={onOpenForm} />
      <QueryView query={previewQuery}>
        {(printedForm) => <PrintedForm printedForm={printedForm} />}
      </QueryView>
    </Column>
  );
}
