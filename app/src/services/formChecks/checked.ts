import { formatNumber } from '@mining-permits/contract/quantities';
import type { ServiceForms } from '@mining-permits/contract/schemas/serviceForms';
import type { ErrorObject } from 'ajv';
import { ApiError } from '../../api/errors';
import { i18n } from '../../i18n';
import validators from './validators';

function sentenceFor({ keyword, params }: ErrorObject): string {
  const max = formatNumber(params.limit);
  switch (keyword) {
    case 'required':
    case 'minLength':
    case 'minItems':
      return i18n.t('form.required');
    case 'maximum':
      return i18n.t('form.atMost', { max });
    case 'maxLength':
      return i18n.t('services.tooLong', { max });
    case 'maxItems':
      return i18n.t('services.tooMany', { max });
    default:
      return i18n.t('services.invalid');
  }
}

/** Gives back fields that fit their schema; else throws as the server would. */
export function checked<Name extends keyof ServiceForms>(
  name: Name,
  fields: ServiceForms[Name]
): ServiceForms[Name] {
  const validate = validators[name];
  if (validate(fields)) return fields;
  const fault = validate.errors![0]!;
  const field =
    fault.instancePath.split('/')[1] ?? fault.params.missingProperty;
  throw new ApiError({
    code: fault.keyword,
    message: sentenceFor(fault),
    field,
  });
}
