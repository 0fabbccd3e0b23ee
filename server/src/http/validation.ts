import { hasAtMostDecimals } from '@mining-permits/contract/quantities';
import { Ajv, type ErrorObject, type Options } from 'ajv';
import addFormats from 'ajv-formats';
import addKeywords from 'ajv-keywords';
import type { Static, TSchema } from 'typebox';
import { Refusal } from '../refusal';
import type { Api } from './api';

declare module 'fastify' {
  interface FastifyRequest {
    /** A JSON body as it was sent. */
    rawBody: string;
  }
}

function makeAjv(options: Options): Ajv {
  const ajv = new Ajv({
    removeAdditional: 'all',
    useDefaults: true,
    allowUnionTypes: true,
    verbose: true,
    ...options,
  });
  addFormats(ajv);
  addKeywords(ajv, 'transform');
  return ajv.addKeyword({
    keyword: 'decimals',
    type: 'number',
    validate: (places: number, value: number) =>
      hasAtMostDecimals(value, places),
  });
}

// Only a URL's text is coerced: in a body, "3" is not 3.
const forBodies = makeAjv({});
const forUrls = makeAjv({ coerceTypes: 'array' });

const MAX_CHOICES_NAMED = 12;

function refusalFor(error: ErrorObject): Refusal {
  const path = error.instancePath.split('/').slice(1);
  if (error.keyword === 'required') path.push(error.params.missingProperty);
  const field = path.join('.') || 'body';
  const limit = error.schema as number;
  switch (error.keyword) {
    case 'required':
      return new Refusal('field_required', { field });
    case 'minLength':
      return new Refusal(limit > 1 ? 'field_too_short' : 'field_required', {
        field,
        limit,
      });
    case 'maxLength':
      return new Refusal('field_too_long', { field, limit });
    case 'minItems':
      return new Refusal('field_too_few', { field, limit });
    case 'maxItems':
      return new Refusal('field_too_many', { field, limit });
    case 'minimum':
      return new Refusal('field_too_small', { field, limit });
    case 'exclusiveMinimum':
      return new Refusal('field_not_above', { field, limit });
    case 'maximum':
      return new Refusal('field_too_large', { field, limit });
    case 'decimals':
      return new Refusal('field_too_precise', { field, limit });
    case 'type':
      return new Refusal('field_wrong_type', {
        field,
        type: `${error.schema}`,
      });
    case 'enum': {
      const choices = error.schema as string[];
      return choices.length > MAX_CHOICES_NAMED
        ? new Refusal('field_unknown', { field })
        : new Refusal('field_not_a_choice', {
            field,
            choices: choices.join(', '),
          });
    }
    default:
      return new Refusal('field_invalid', { field });
  }
}

interface Shape {
  type?: string | string[];
  properties?: Record<string, Shape>;
  items?: Shape;
}

/** Scripts and devices send null or "" for an optional field that they lack. */
function dropBlanks({ properties = {}, items }: Shape, input: unknown): void {
  if (typeof input !== 'object' || input === null) return;
  if (Array.isArray(input)) {
    if (items) for (const item of input) dropBlanks(items, item);
    return;
  }
  const fields = input as Record<string, unknown>;
  for (const key in properties) {
    const value = fields[key];
    if (value !== '' && typeof value !== 'object') continue;
    const shape = properties[key]!;
    if (value) dropBlanks(shape, value);
    else if (!shape.type?.includes('null')) fields[key] = undefined;
  }
}

/** Tidies input in place and gives it back, or gives the first fault. */
export function checker<Schema extends TSchema>(
  schema: Schema,
  ajv = forBodies
): (input: unknown) => Static<Schema> | Refusal {
  const validate = ajv.compile(schema);
  return input => {
    dropBlanks(schema as Shape, input);
    return validate(input)
      ? (input as Static<Schema>)
      : refusalFor(validate.errors![0]!);
  };
}

export function validateRequests(api: Api): void {
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.decorateRequest('rawBody', '');
  api.removeContentTypeParser(['application/json', 'text/plain']);
  api.addContentTypeParser(
    'application/json',
    { parseAs: 'string' },
    (request, text: string, done) => {
      request.rawBody = text;
      void parseJson(request, text || '{}', done);
    }
  );
  api.setValidatorCompiler<TSchema>(({ schema, httpPart }) => {
    const check = checker(schema, httpPart === 'body' ? forBodies : forUrls);
    return input => {
      const value = check(input ?? {});
      if (!(value instanceof Refusal)) return { value };
      // A malformed id names no record.
      throw httpPart === 'params' ? new Refusal('not_found') : value;
    };
  });
}
