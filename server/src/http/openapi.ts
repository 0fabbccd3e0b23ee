import swagger from '@fastify/swagger';
import { RefusalBody } from '@mining-permits/contract/schemas/common';
import packageJson from 'mining-permits/package.json';
import type { Access } from './access';
import type { Api } from './api';

function callers(access: Access): string {
  if (access === 'public') return 'anyone';
  if (typeof access === 'string') return 'any signed-in user';
  return 'admit' in access ? access.name : access.join(', ');
}

/** Our validator's own keywords mean nothing to other tools. */
const standardOnly = <Document>(document: Document): Document =>
  JSON.parse(
    JSON.stringify(document, (key, value: unknown) =>
      key === 'transform' || key === 'decimals' ? undefined : value
    )
  );

/** Serves /api/openapi.json, generated from the routes' own schemas. */
export async function describeApi(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Mining Permits', version: packageJson.version },
      servers: [{ url: '/' }],
      components: {
        securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      },
    },
    transform: ({ schema, url, route }) => {
      const access = route.config!.access!;
      return {
        url,
        schema: {
          ...schema,
          tags: [url.split('/')[2]!],
          description: `Open to ${callers(access)}.`,
          security: access === 'public' ? [] : [{ bearer: [] }],
          response: { ...(schema?.response as object), '4xx': RefusalBody },
        },
      };
    },
  });
  let document: object | undefined;
  api.get(
    '/openapi.json',
    { config: { access: 'public' }, schema: { summary: 'This document' } },
    async () => (document ??= standardOnly(api.swagger()))
  );
}
