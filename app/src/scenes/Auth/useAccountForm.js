import { useFormik } from 'formik';
import { fieldErrors } from '@teamcase/domain/fields';

/** A short form of the steps that come before a membership, where there is no place for a draft and no record to conflict with. */
export function useAccountForm({ schema, initialValues, onSubmit }) {
  const formik = useFormik({
    initialValues,
    validate(values) {
      const { error } = schema.safeParse(values);
      return error ? fieldErrors(error) : {};
    },
    async onSubmit(values, { setErrors, setStatus }) {
      setStatus(null);
      try {
        await onSubmit(schema.parse(values));
      } catch (error) {
        if (Object.keys(error.fields ?? {}).some((name) => name in values)) setErrors(error.fields);
        else setStatus(error.message);
      }
    },
  });
  const submit = () => formik.isSubmitting || formik.submitForm();
  return {
    submit,
    submitting: formik.isSubmitting,
    failure: formik.status,
    field: (name) => ({
      value: formik.values[name],
      error: formik.submitCount ? formik.errors[name] : undefined,
      onChange: (value) => formik.setFieldValue(name, value),
      onSubmitEditing: submit,
    }),
  };
}
