import { getIn, useFormik, type FormikProps, type FormikValues } from 'formik';
import { useState } from 'react';
import type { AnySchema } from 'yup';
import { getErrorMessage, getFieldErrorMessage } from '../../i18n/errorMessages';
import { ApiError, type ProblemCode } from '../../protocol/ApiError';

interface FormOptions<Values> {
  initialValues: Values;
  validationSchema?: AnySchema;
  /** A rejection is shown at its field, or as `formError`. The values are kept. */
  onSubmit: (values: Values) => Promise<unknown> | void;
  /** The field at which to show a problem that names no field itself. */
  fieldByProblemCode?: Partial<Record<ProblemCode, string>>;
}

interface TextFieldBinding {
  value: string;
  onChangeText: (text: string) => void;
  error: string | undefined;
}

export interface Form<Values> extends FormikProps<Values> {
  submit: () => void;
  /** Props for a TextField, NumberField or SliderField. */
  bindField: (path: string) => TextFieldBinding;
  /** The validation or server error at `path`, or at a path inside it. */
  getError: (path: string) => string | undefined;
  /** A submit failure that no field shows. */
  formError: string | undefined;
}

function getMessagesByPath(
  error: unknown,
  fieldByProblemCode: FormOptions<unknown>['fieldByProblemCode'],
): [path: string, message: string][] {
  if (!(error instanceof ApiError)) return [];
  const path = fieldByProblemCode?.[error.code];
  if (path) return [[path, getErrorMessage(error)]];
  return error.fieldErrors.map((field) => [field.path, getFieldErrorMessage(field, error)]);
}

function findFirstMessage(errors: unknown): string | undefined {
  if (typeof errors === 'string') return errors;
  return Object.values(errors ?? {})
    .map(findFirstMessage)
    .find(Boolean);
}

/** Formik, with errors shown from the first submit on and server problems placed at their field. */
export function useForm<Values extends FormikValues>(options: FormOptions<Values>): Form<Values> {
  const [failure, setFailure] = useState<{ error: unknown; values: Values } | null>(null);
  const formik = useFormik<Values>({
    initialValues: options.initialValues,
    validationSchema: options.validationSchema,
    onReset: () => setFailure(null),
    async onSubmit(values) {
      setFailure(null);
      try {
        await options.onSubmit(values);
      } catch (error) {
        setFailure({ error, values });
      }
    },
  });

  const serverMessages = getMessagesByPath(failure?.error, options.fieldByProblemCode).filter(
    ([path]) => path.split('.')[0]! in formik.values,
  );

  function getError(path: string): string | undefined {
    if (formik.submitCount === 0) return undefined;
    // A server error applies to the submitted value only, so an edit clears it.
    const isUnchanged = failure && getIn(failure.values, path) === getIn(formik.values, path);
    const serverEntry = serverMessages.find(([errorPath]) =>
      `${errorPath}.`.startsWith(`${path}.`),
    );
    return (
      findFirstMessage(getIn(formik.errors, path)) ?? (isUnchanged ? serverEntry?.[1] : undefined)
    );
  }

  return {
    ...formik,
    submit: () => {
      if (!formik.isSubmitting) void formik.submitForm();
    },
    bindField: (path) => ({
      value: getIn(formik.values, path, '') as string,
      onChangeText: (text) => void formik.setFieldValue(path, text),
      error: getError(path),
    }),
    getError,
    formError: failure && serverMessages.length === 0 ? getErrorMessage(failure.error) : undefined,
  };
}
