import type { ServiceForms } from '@mining-permits/contract/schemas/serviceForms';
import type { ValidateFunction } from 'ajv';

declare const validators: Record<keyof ServiceForms, ValidateFunction>;
export = validators;
