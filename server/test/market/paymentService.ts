import { createHmac } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { afterAll, beforeAll } from 'vitest';

const SECRET = 'a secret that the two sides share';

const sign = (purpose, body, secret = SECRET) =>
  `Bearer ${createHmac('sha256', secret).update(`${purpose}.${body}`).digest('hex')}`;

/** A payment service on loopback, written from docs/payments.md. */
export function usePaymentService() {
  const service = {
    settings: { url: '', secret: SECRET },
    /** Every well-signed request, answered or not. */
    heard: { checkout: [], refund: [] },
    status: 200,
    checkoutUrl: 'https://pay.example/page',
    confirm(caller, order, { secret, purpose = 'confirmation', ...rest } = {}) {
      const body = {
        orderId: order.id,
        reference: `pay-${order.number}`,
        amountPaise: Math.round(order.amount * 100),
        status: 'paid',
        ...rest,
      };
      return caller.try.post('/payments/confirm', body, {
        authorization: sign(purpose, JSON.stringify(body), secret),
      });
    },
    sign,
  };
  const http = createServer(async (request, response) => {
    const purpose = request.url.slice(1);
    const body = await text(request);
    const signed = request.headers.authorization === sign(purpose, body);
    if (signed) service.heard[purpose].push(JSON.parse(body));
    response.statusCode = signed ? service.status : 401;
    response.end(JSON.stringify({ checkoutUrl: service.checkoutUrl }));
  });
  beforeAll(async () => {
    await once(http.listen(0, '127.0.0.1'), 'listening');
    service.settings.url = `http://127.0.0.1:${http.address().port}/`;
  });
  afterAll(() => void http.close());
  return service;
}
