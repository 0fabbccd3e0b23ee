import { BUYERS, ORDER_ROLES, SELLERS } from '@mining-permits/contract/roles';
import {
  IdParams,
  PageOf,
  Reason,
} from '@mining-permits/contract/schemas/common';
import {
  NewOrder,
  Order,
  OrderDetail,
  OrderQuery,
  OrderVehicleQuery,
} from '@mining-permits/contract/schemas/market';
import { VehicleMatch } from '@mining-permits/contract/schemas/vehicles';
import type { FastifyRequest } from 'fastify';
import Type from 'typebox';
import type { Api } from '../http/api';
import type { Services } from '../services';
import { acceptOrder, cancelOrder, lapseOverdue } from './acts';
import { placeOrder } from './place';
import { listOrders, orderDetail, orderVehicles, whereMine } from './queries';

export function orderRoutes(api: Api, services: Services): void {
  // The seller's deadline holds whether or not the timed job has run.
  const preHandler = ({
    actor,
  }: Pick<FastifyRequest, 'actor'>): Promise<void> =>
    lapseOverdue(services, whereMine(actor));

  api.post(
    '/orders',
    {
      config: { access: BUYERS },
      schema: {
        summary: 'Place an order',
        body: NewOrder,
        response: { 200: OrderDetail },
      },
    },
    request =>
      request.write('audit.order_placed', async context =>
        orderDetail(context, await placeOrder(context, request.body))
      )
  );

  api.get(
    '/orders',
    {
      config: { access: ORDER_ROLES },
      preHandler,
      schema: {
        summary: 'List the orders open to the caller',
        querystring: OrderQuery,
        response: { 200: PageOf(Order) },
      },
    },
    request => listOrders(request.context(), request.query)
  );

  api.get(
    '/orders/:id',
    {
      config: { access: ORDER_ROLES },
      preHandler,
      schema: {
        summary: 'Open an order, with its timeline',
        params: IdParams,
        response: { 200: OrderDetail },
      },
    },
    request => orderDetail(request.context(), request.params.id)
  );

  api.get(
    '/orders/:id/vehicles',
    {
      config: { access: SELLERS },
      schema: {
        summary: "Find a vehicle of the order's transporter",
        params: IdParams,
        querystring: OrderVehicleQuery,
        response: { 200: PageOf(VehicleMatch) },
      },
    },
    request =>
      orderVehicles(request.context(), request.params.id, request.query.q)
  );

  api.post(
    '/orders/:id/accept',
    {
      config: { access: SELLERS },
      preHandler,
      schema: {
        summary: 'Accept a paid order, which makes it an open job',
        params: IdParams,
        response: { 200: OrderDetail },
      },
    },
    request =>
      request.write('audit.order_accepted', async context => {
        await acceptOrder(context, request.params.id);
        return orderDetail(context, request.params.id);
      })
  );

  api.post(
    '/orders/:id/cancel',
    {
      config: { access: ORDER_ROLES },
      preHandler,
      schema: {
        summary: 'Cancel, decline or close, refunding what has not left',
        params: IdParams,
        body: Type.Partial(Reason),
        response: { 200: OrderDetail },
      },
    },
    request =>
      request.write('audit.order_cancelled', async context => {
        await cancelOrder(context, request.params.id, request.body.reason);
        return orderDetail(context, request.params.id);
      })
  );
}
