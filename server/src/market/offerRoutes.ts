import { ROLES, SELLERS } from '@mining-permits/contract/roles';
import { IdParams, PageOf } from '@mining-permits/contract/schemas/common';
import {
  NewOffer,
  Offer,
  OfferChange,
  OfferQuery,
} from '@mining-permits/contract/schemas/market';
import type { Api } from '../http/api';
import { changeOffer, createOffer, listOffers, offerDetail } from './offers';

export function offerRoutes(api: Api): void {
  api.get(
    '/offers',
    {
      config: { access: ROLES },
      schema: {
        summary: "List the offers on sale, or the caller's own",
        querystring: OfferQuery,
        response: { 200: PageOf(Offer) },
      },
    },
    request => listOffers(request.context(), request.query)
  );

  api.get(
    '/offers/:id',
    {
      config: { access: ROLES },
      schema: {
        summary: 'Open an offer',
        params: IdParams,
        response: { 200: Offer },
      },
    },
    request => offerDetail(request.context(), request.params.id)
  );

  api.post(
    '/offers',
    {
      config: { access: SELLERS },
      schema: {
        summary: 'Offer a mineral for sale',
        body: NewOffer,
        response: { 200: Offer },
      },
    },
    request =>
      request.write('audit.offer_created', context =>
        createOffer(context, request.body)
      )
  );

  api.post(
    '/offers/:id',
    {
      config: { access: SELLERS },
      schema: {
        summary: 'Edit, pause or resume an offer',
        params: IdParams,
        body: OfferChange,
        response: { 200: Offer },
      },
    },
    request =>
      request.write('audit.offer_changed', context =>
        changeOffer(context, request.params.id, request.body)
      )
  );
}
