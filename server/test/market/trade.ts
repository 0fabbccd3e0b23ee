import { KANPUR, permitFrom } from '../harness/people';

/** A seller with 100 t of sand on offer at ₹800, a buyer and a transporter. */
export async function newTrade({ people }, terms = {}, sellerDetails = {}) {
  const seller = await people.lessee({ tonnes: 1000, ...sellerDetails });
  const buyer = await people.citizen();
  const carrier = await people.transporter();
  const offer = await seller.post('/offers', {
    mineral: 'sand',
    pricePerTonne: 800,
    availableTonnes: 100,
    ...terms,
  });
  const placed = (qtyTonnes = 5, who = buyer) =>
    who.post('/orders', {
      offerId: offer.id,
      qtyTonnes,
      deliveryPoint: KANPUR,
    });
  const then = (before, who, path) => async (qtyTonnes?) =>
    who.post(path((await before(qtyTonnes)).id));
  const paid = then(placed, buyer, id => `/orders/${id}/pay`);
  const accepted = then(paid, seller, id => `/orders/${id}/accept`);
  const assigned = then(accepted, carrier, id => `/jobs/${id}/accept`);
  const load = async (order, qtyTonnes, overrides = {}) =>
    permitFrom(seller, await carrier.addTruck(), {
      orderId: order.id,
      qtyTonnes,
      ...overrides,
    });
  return {
    seller,
    buyer,
    carrier,
    offer,
    placed,
    paid,
    accepted,
    assigned,
    load,
    dispatch: async (order, qtyTonnes) =>
      seller.post('/permits', await load(order, qtyTonnes)),
    read: order => buyer.get(`/orders/${order.id}`),
    onOffer: async () =>
      (await seller.get(`/offers/${offer.id}`)).availableTonnes,
  };
}

export const refundsOf = order => order.refunds.map(({ amount }) => amount);
export const kindsOf = order => order.timeline.map(({ kind }) => kind);
export const codeOf = async answer => (await answer).body.code;
