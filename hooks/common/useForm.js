import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { examine } from '@tallydoor/functions/domain/inputs/check';
import { getIn, useFormik } from 'formik';
import { useState } from 'react';
import { newId } from '../../services/device.service';
import { useConfirm } from './useConfirm';
import { useExplain } from './useExplain';
import { useWords } from './useWords';

function useLeaveQuestion(hasUnsavedWork) {
  const { t } = useWords();
  const confirm = useConfirm();
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedWork, async ({ data }) => {
    if (await confirm(t('common.discard', { returnObjects: true }))) {
      navigation.dispatch(data.action);
    }
  });
}

/**
 * A form that is checked by its function's own schema. `field(name)` gives a field its props.
 * A refusal that names a field shows under it, and any other as the form's `error`.
 */
export function useForm({ schema, initialValues, onSubmit, nextValues, asksBeforeLeaving = true }) {
  const { t } = useWords();
  const explain = useExplain();
  const [refusal, setRefusal] = useState(null);

  const formik = useFormik({
    initialValues,
    validate: (values) => examine(schema, values).problems,
    validateOnChange: false,
    async onSubmit(values, { resetForm, setFieldValue }) {
      setRefusal(null);
      try {
        await onSubmit(examine(schema, values).value);
        resetForm({ values: nextValues?.() ?? values });
      } catch (error) {
        setRefusal({ field: error.details?.field, text: explain(error) });
        // The person now knows of the first record, so one more try is meant as a second.
        if (error.code === 'already-sent') {
          setFieldValue(values.request_id ? 'request_id' : 'id', newId());
        }
      }
    },
  });
  useLeaveQuestion(asksBeforeLeaving && formik.dirty && !formik.isSubmitting);

  // Nobody is corrected while they are still typing their first try.
  const problems = formik.submitCount > 0 && examine(schema, formik.values).problems;
  function errorOf(name) {
    const problem = problems?.[name];
    if (problem) return t(`problems.${problem.key}`, { replace: problem });
    return refusal?.field === name ? refusal.text : undefined;
  }

  function set(name, value) {
    setRefusal(null);
    formik.setFieldValue(name, value);
  }

  const submit = () => formik.isSubmitting || formik.submitForm();
  // A refusal can name a field that this form does not show.
  const hasMarkedFields = problems || refusal?.field in schema.fields;
  return {
    values: formik.values,
    set,
    clearRefusal: () => setRefusal(null),
    field: (name) => ({
      value: getIn(formik.values, name),
      onChange: (value) => set(name, value),
      error: errorOf(name),
    }),
    submit,
    submitWith: (values) =>
      formik.isSubmitting || formik.setValues({ ...formik.values, ...values }).then(submit),
    busy: formik.isSubmitting,
    error: hasMarkedFields ? t('refusals.invalid-input') : refusal?.text,
  };
}
