import { valibotResolver } from '@hookform/resolvers/valibot';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { removeDirectionMarks } from '../utils/script';

const MAX_EMAIL_LENGTH = 254;
const TOP_LEVEL_DOMAIN = /\.[a-z\d-]{2,}$/;

const EMAIL_FORM_SCHEMA = v.object({
  email: v.pipe(
    v.string(),
    v.transform(removeDirectionMarks),
    v.trim(),
    v.toLowerCase(),
    v.maxLength(MAX_EMAIL_LENGTH),
    v.rfcEmail(),
    v.regex(TOP_LEVEL_DOMAIN),
  ),
});

/** A form of one email address. `onSubmit` receives it validated and normalized. */
export function useEmailForm(onSubmit) {
  const { t } = useTranslation('common');
  const { control, handleSubmit, reset } = useForm({
    defaultValues: { email: '' },
    resolver: valibotResolver(EMAIL_FORM_SCHEMA),
  });
  const { field, fieldState } = useController({ control, name: 'email' });
  // Not awaited: the form would be marked as submitted after `onSubmit` has reset it.
  const submitForm = handleSubmit(({ email }) => {
    onSubmit(email);
  });

  return {
    submitForm,
    resetForm: reset,
    validationMessage: fieldState.invalid ? t('invalidEmail') : undefined,
    /** Props for a `TextField`. */
    fieldProps: {
      ref: field.ref,
      value: field.value,
      onChangeText: field.onChange,
      onBlur: field.onBlur,
      onSubmitEditing: submitForm,
      placeholder: 'name@example.com',
      inputMode: 'email',
      enterKeyHint: 'send',
      autoCapitalize: 'none',
      autoCorrect: false,
      isLtr: true,
    },
  };
}
