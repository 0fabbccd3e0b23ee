import type { Offer } from '@mining-permits/contract/schemas/market';
import type { ReactElement } from 'react';
import { DetailScreen } from '../../components';
import { useOffer } from '../../hooks/api/useMarket';

interface WithOfferProps {
  id: string;
  title: string;
  form: (props: { offer: Offer; title: string }) => ReactElement;
}

/** Shows a form once the offer that it is about has loaded. */
export function WithOffer({
  id,
  title,
  form: Form,
}: WithOfferProps): ReactElement {
  const query = useOffer(id);
  return query.data ? (
    <Form offer={query.data} title={title} />
  ) : (
    <DetailScreen title={title} query={query}>
      {() => null}
    </DetailScreen>
  );
}
