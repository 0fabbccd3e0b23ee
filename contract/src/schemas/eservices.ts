import Type, { type Static } from 'typebox';
import {
  APPLICATION_ACTIONS,
  APPLICATION_STATES,
  COMPLAINT_ACTIONS,
  COMPLAINT_STATES,
  SERVICE_TYPES,
} from '../eservices';
import {
  District,
  Id,
  Instant,
  ListQuery,
  Nullable,
  OneOf,
  Point,
  Text,
  TimelineEntry,
} from './common';
import { Attachments, type ServiceForms } from './serviceForms';

const Note = Text(500);

const filing = {
  id: Id,
  userId: Id,
  district: District,
  createdAt: Instant,
  timeline: Type.Array(TimelineEntry),
  /** For officers only. */
  sender: Nullable(
    Type.Object({ name: Nullable(Type.String()), mobile: Type.String() })
  ),
};

export const Complaint = Type.Object({
  ...filing,
  text: Type.String(),
  location: Point,
  photos: Attachments,
  state: OneOf(COMPLAINT_STATES),
  /** What the caller may do to it now. */
  actions: Type.Array(OneOf(COMPLAINT_ACTIONS)),
});
export type Complaint = Static<typeof Complaint>;

export const ComplaintQuery = ListQuery({
  state: OneOf(COMPLAINT_STATES),
  district: District,
});
export type ComplaintQuery = Static<typeof ComplaintQuery>;

export const COMPLAINT_MOVES = {
  act: Type.Object({ note: Type.Optional(Note) }),
  close: Type.Object({ note: Note }),
  transfer: Type.Object({ district: District, note: Type.Optional(Note) }),
};
export interface ComplaintMove {
  note?: string;
  district?: string;
}

export const NewApplication = Type.Object({
  serviceType: OneOf(SERVICE_TYPES),
  fields: Type.Unsafe<object>({
    type: 'object',
    description: "As that service's form schema has them.",
  }),
  attachments: Type.Optional(Attachments),
});
export type NewApplication = Static<typeof NewApplication>;

/** A form as it is kept: plates as keys, and a renewal's site as it was then. */
export type FiledForm =
  | { serviceType: 'desilting'; fields: ServiceForms['desilting'] }
  | {
      serviceType: 'lease_area_query';
      fields: ServiceForms['lease_area_query'];
    }
  | {
      serviceType: 'licence_renewal';
      fields: ServiceForms['licence_renewal'] & {
        siteNumber: string;
        formerValidTo: string;
      };
    };

export const Application = Type.Object({
  ...filing,
  serviceType: OneOf(SERVICE_TYPES),
  fields: Type.Unsafe<object>({ type: 'object', additionalProperties: true }),
  attachments: Attachments,
  state: OneOf(APPLICATION_STATES),
  remarks: Nullable(Type.String()),
  /** What the caller may do to it now. */
  actions: Type.Array(OneOf(APPLICATION_ACTIONS)),
});
export type Application = Static<typeof Application> & FiledForm;

export const ApplicationQuery = ListQuery({
  state: OneOf(APPLICATION_STATES),
  district: District,
});
export type ApplicationQuery = Static<typeof ApplicationQuery>;

export const Remarks = Type.Object({ remarks: Type.Optional(Note) });
