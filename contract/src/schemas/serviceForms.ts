import Type, { type Static } from 'typebox';
import { MAX_ATTACHMENTS } from '../eservices';
import { Day, District, Id, Point, Text } from './common';
import { FileUrl } from './files';

export const Attachments = Type.Array(FileUrl, { maxItems: MAX_ATTACHMENTS });

/** Each e-service's form. The server and the app both check it with ajv. */
export const SERVICE_FORMS = {
  desilting: Type.Object({
    village: Text(120),
    plotNo: Text(60),
    qtyTonnes: Type.Integer({ minimum: 1, maximum: 100_000 }),
    fromDay: Day,
    toDay: Day,
    vehicles: Type.Array(Text(20), { minItems: 1, maxItems: 10 }),
  }),
  licence_renewal: Type.Object({
    siteId: Id,
    validTo: Day,
    details: Type.Optional(Text(2000)),
  }),
  lease_area_query: Type.Object({
    location: Point,
    leaseNo: Type.Optional(Text(60)),
    question: Text(2000),
  }),
  complaint: Type.Object({
    text: Text(2000),
    location: Point,
    photos: Type.Optional(Attachments),
    district: Type.Optional(District),
  }),
};

export type ServiceForms = {
  [Name in keyof typeof SERVICE_FORMS]: Static<(typeof SERVICE_FORMS)[Name]>;
};
