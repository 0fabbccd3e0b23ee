import type { Page } from '@mining-permits/contract/schemas/common';
import type {
  Application,
  ApplicationQuery,
  Complaint,
  ComplaintMove,
  ComplaintQuery,
  NewApplication,
} from '@mining-permits/contract/schemas/eservices';
import type { ServiceForms } from '@mining-permits/contract/schemas/serviceForms';
import { api } from '../client';

/** The two kinds of record that a user sends to a district's officers. */
export interface Filings {
  complaints: {
    record: Complaint;
    query: ComplaintQuery;
    form: ServiceForms['complaint'];
    move: ComplaintMove;
  };
  applications: {
    record: Application;
    query: ApplicationQuery;
    form: NewApplication;
    move: { remarks?: string };
  };
}
export type FilingKind = keyof Filings;
export type Filing<Kind extends FilingKind> = Filings[Kind]['record'];
export type Move<Kind extends FilingKind> = Filings[Kind]['move'] & {
  action: Filing<Kind>['actions'][number];
};

const pathOf = (kind: FilingKind, id: string): string =>
  `/${kind}/${encodeURIComponent(id)}`;

export const filingsApi = {
  list: <Kind extends FilingKind>(kind: Kind, query: Filings[Kind]['query']) =>
    api.get<Page<Filing<Kind>>>(`/${kind}`, query),
  one: <Kind extends FilingKind>(kind: Kind, id: string) =>
    api.get<Filing<Kind>>(pathOf(kind, id)),
  send: <Kind extends FilingKind>(
    kind: Kind,
    form: Filings[Kind]['form'],
    key: string
  ) => api.post<Filing<Kind>>(`/${kind}`, form, key),
  move: <Kind extends FilingKind>(
    kind: Kind,
    id: string,
    { action, ...body }: Move<Kind>,
    key: string
  ) => api.post<Filing<Kind>>(`${pathOf(kind, id)}/${action}`, body, key),
};
