import { hash } from 'node:crypto';
import { MAX_JSON_BYTES } from '@mining-permits/contract/limits';
import type { FastifyRequest } from 'fastify';
import { Refusal, tooLarge } from '../refusal';

/** A multipart body's parts by name, whether sent as files or as fields. */
export async function partsOf(
  request: FastifyRequest
): Promise<Map<string, Buffer>> {
  const parts = new Map<string, Buffer>();
  try {
    for await (const part of request.parts()) {
      if (part.type === 'file')
        parts.set(part.fieldname, await part.toBuffer());
      else if (part.valueTruncated) throw tooLarge(MAX_JSON_BYTES);
      else {
        // A field sent as application/json arrives parsed.
        const { value } = part;
        parts.set(
          part.fieldname,
          Buffer.from(typeof value === 'string' ? value : JSON.stringify(value))
        );
      }
    }
  } catch (error) {
    // The parser's complaints about a malformed body carry no status.
    throw error instanceof Refusal || 'statusCode' in (error as Error)
      ? error
      : new Refusal('bad_request');
  }
  return parts;
}

export async function uploadedFile(request: FastifyRequest): Promise<Buffer> {
  const bytes = (await partsOf(request)).get('file');
  if (!bytes) throw new Refusal('file_missing', { field: 'file' });
  return bytes;
}

export const digestOf = (bytes: Buffer): string => hash('sha256', bytes);
