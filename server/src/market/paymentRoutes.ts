import { createHash, randomUUID } from 'node:crypto';
import { BUYERS } from '@mining-permits/contract/roles';
import { Done, IdParams } from '@mining-permits/contract/schemas/common';
import {
  Confirmation,
  OrderDetail,
  Payment,
} from '@mining-permits/contract/schemas/market';
import type { FastifyRequest } from 'fastify';
import { bearerOf, type Guard } from '../http/access';
import type { Api } from '../http/api';
import { loggable } from '../http/errors';
import { ticketOf } from '../http/requests';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import { offerFor } from './offers';
import { recordPayment } from './payments/confirm';
import { CONFIRMATION_PATH, isConfirmedBy } from './payments/service';
import { paymentServiceOf } from './payments/settings';
import { checkAllowed } from './powers';
import { orderDetail, visibleOrder } from './queries';
import { amountOf, orderNumber } from './state';

const CHARGE_ID_LENGTH = 20;

/** The same for a request that is sent again with its Idempotency-Key. */
const chargeIdOf = (request: FastifyRequest): string =>
  createHash('sha256')
    .update(JSON.stringify(ticketOf(request) ?? randomUUID()))
    .digest('hex')
    .slice(0, CHARGE_ID_LENGTH);

export function paymentRoutes(
  api: Api,
  { store, clock, settings }: Services
): void {
  const service = paymentServiceOf(settings);

  // Not a write: it waits on the service, and only the confirmation stores.
  api.post(
    '/orders/:id/pay',
    {
      config: { access: BUYERS },
      schema: {
        summary: 'Start paying for an order',
        params: IdParams,
        body: Payment,
        response: { 200: OrderDetail },
      },
    },
    async request => {
      const context = request.context();
      const order = await visibleOrder(context, request.params.id);
      // The answer to an earlier try may have been lost.
      if (order.paidAt && !order.closedAt)
        return orderDetail(context, order.id);
      checkAllowed('pay', context.actor, order, context.now);
      if (!service) throw new Refusal('payments_not_configured');
      await offerFor(context.db, order.offerId, order.qtyKg);
      const charge = {
        id: chargeIdOf(request),
        orderId: order.id,
        orderNumber: orderNumber(order),
        amountPaise: amountOf(order),
      };
      const checkoutUrl = await service
        .collect(charge, { outcome: request.body.outcome ?? 'paid', api })
        .catch((error: unknown) => {
          if (error instanceof Refusal) throw error;
          request.log.error({ fault: loggable(error) }, 'checkout failed');
          throw new Refusal('payment_service_down');
        });
      return { ...(await orderDetail(context, order.id)), checkoutUrl };
    }
  );

  // A guard runs before the body is read, so the signature is checked after.
  const access: Guard = {
    name: 'the payment service, by its signature',
    async admit(request) {
      if (!service || !bearerOf(request)) throw new Refusal('bad_signature');
      // Forgers must not use up the real service's rate limit.
      return request.ip;
    },
  };
  api.post(
    CONFIRMATION_PATH,
    {
      config: { access },
      schema: {
        summary: 'Report the result of a payment',
        body: Confirmation,
        response: { 200: Done },
      },
      async preValidation(request) {
        if (!isConfirmedBy(service!, request.rawBody, bearerOf(request))) {
          throw new Refusal('bad_signature');
        }
      },
    },
    async ({ body }) => {
      await store.transaction(tx =>
        recordPayment(tx, service!.name, body, clock())
      );
      return {};
    }
  );
}
