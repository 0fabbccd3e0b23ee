import { OFFICERS, ROLES, SELLERS } from '@mining-permits/contract/roles';
import { IdParams, PageOf } from '@mining-permits/contract/schemas/common';
import {
  IssueSuggestions,
  NewPermit,
  Permit,
  PermitDetail,
  PermitQuery,
  Verdict,
  VerifyQuery,
} from '@mining-permits/contract/schemas/permits';
import type { Area } from '../http/api';
import { languageOf, ticketOf } from '../http/requests';
import { endingRoutes } from './endingRoutes';
import { permitIssuer } from './issue/issue';
import {
  countPermits,
  issueSuggestions,
  listPermits,
  permitDetail,
  visiblePermit,
} from './queries';
import { lookUp } from './verify/lookUp';
import { permitVerifier } from './verify/verify';
import { presentPermit } from './view';

export const permitsArea: Area = {
  counts: countPermits,
  routes(api, services) {
    const issue = permitIssuer(services);
    const verify = permitVerifier(services);

    api.post(
      '/permits',
      {
        config: { access: SELLERS },
        schema: {
          summary: 'Issue a permit against stock',
          body: NewPermit,
          response: { 200: PermitDetail },
        },
      },
      request =>
        issue({
          actor: request.actor,
          input: request.body,
          language: languageOf(request),
          ticket: ticketOf(request),
        })
    );

    api.get(
      '/permits/verify',
      {
        config: { access: ['transporter', ...OFFICERS] },
        schema: {
          summary: 'Verify a permit by QR, number or plate',
          querystring: VerifyQuery,
          response: { 200: Verdict },
        },
      },
      async request => {
        const context = request.context();
        const target = await lookUp(
          context,
          request.query,
          services.keys.qrKey
        );
        return verify({
          ...target,
          actor: context.actor,
          language: context.language,
        });
      }
    );

    api.get(
      '/permits',
      {
        config: { access: ROLES },
        schema: {
          summary: 'List the permits open to the caller',
          querystring: PermitQuery,
          response: { 200: PageOf(Permit) },
        },
      },
      request => listPermits(request.context(), request.query)
    );

    api.get(
      '/permits/suggestions',
      {
        config: { access: SELLERS },
        schema: {
          summary: 'Recent destinations and receivers',
          response: { 200: IssueSuggestions },
        },
      },
      request => issueSuggestions(request.context())
    );

    api.get(
      '/permits/:id',
      {
        config: { access: ROLES },
        schema: {
          summary: 'Open a permit, with its timeline',
          params: IdParams,
          response: { 200: PermitDetail },
        },
      },
      request => permitDetail(request.context(), request.params.id)
    );

    api.get(
      '/permits/:id/pdf',
      {
        config: { access: ROLES },
        schema: {
          summary: 'Print a permit, in Hindi and English',
          params: IdParams,
        },
      },
      async (request, reply) => {
        const context = request.context();
        const permit = presentPermit(
          await visiblePermit(context, request.params.id),
          context.now
        );
        // Loaded on first use: pdfkit and the fonts would slow every start.
        const { permitPdf } = await import('./pdf/sheet');
        const pdf = await permitPdf(permit, context.now);
        return reply
          .type('application/pdf')
          .header(
            'content-disposition',
            `attachment; filename="${permit.number}.pdf"`
          )
          .send(pdf);
      }
    );

    endingRoutes(api);
  },
};
