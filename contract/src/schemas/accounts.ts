import Type, { type Static } from 'typebox';
import { ALERT_NOTICES, DOCUMENT_KINDS, USER_STATUSES } from '../enums';
import { MAX_PASSWORD_LENGTH, MAX_ROLE_DOCUMENTS } from '../limits';
import { ROLES, SELF_ROLES } from '../roles';
import {
  District,
  Id,
  Instant,
  ListQuery,
  Nullable,
  OneOf,
  Text,
} from './common';
import { FileUrl } from './files';
import { Lease, NewLease, NewStockyard, Stockyard } from './sites';
import { NewVehicle, Vehicle } from './vehicles';

const Name = Text(120);
const Mobile = Text(24);
const Password = Type.String({ maxLength: MAX_PASSWORD_LENGTH });
const OneTimeCode = Text(40);
const RoleName = OneOf(ROLES);
const Status = OneOf(USER_STATUSES);
const Notifications = Type.Object({ alerts: OneOf(ALERT_NOTICES) });

export const User = Type.Object({
  id: Id,
  authSubject: Type.String(),
  name: Nullable(Type.String()),
  mobile: Type.String(),
  role: Nullable(RoleName),
  district: Nullable(District),
  status: Status,
  /** Why the user was suspended, or the registration refused. */
  statusReason: Nullable(Type.String()),
  notifications: Notifications,
  createdAt: Instant,
});
export type User = Static<typeof User>;

export const Session = Type.Object({ token: Type.String(), user: User });
export type Session = Static<typeof Session>;

export const Credentials = Type.Object({ mobile: Mobile, password: Password });
export type Credentials = Static<typeof Credentials>;

/** POST /auth/setup */
export const SetUp = Type.Object({
  code: OneTimeCode,
  name: Name,
  ...Credentials.properties,
});
export type SetUp = Static<typeof SetUp>;

/** POST /auth/reset-password, with the new password. Answers a Session. */
export const PasswordReset = Type.Object({
  code: OneTimeCode,
  ...Credentials.properties,
});
export type PasswordReset = Static<typeof PasswordReset>;

/** POST /me/password. Ends the user's other sessions. */
export const PasswordChange = Type.Object({
  currentPassword: Password,
  newPassword: Password,
});
export type PasswordChange = Static<typeof PasswordChange>;

/** POST /users/{id}/reset-code */
export const ResetCode = Type.Object({
  code: Type.String(),
  expiresAt: Instant,
});
export type ResetCode = Static<typeof ResetCode>;

/** POST /me */
export const ProfileChange = Type.Partial(
  Type.Object({ name: Name, notifications: Notifications })
);
export type ProfileChange = Static<typeof ProfileChange>;

const DocumentKind = OneOf(DOCUMENT_KINDS);

export const RoleRegistration = Type.Object({
  role: OneOf(SELF_ROLES),
  name: Name,
  district: District,
  documents: Type.Optional(
    Type.Array(
      Type.Object({
        kind: DocumentKind,
        number: Text(60),
        fileUrl: Type.Optional(FileUrl),
      }),
      { maxItems: MAX_ROLE_DOCUMENTS }
    )
  ),
  lease: Type.Optional(NewLease),
  stockyard: Type.Optional(NewStockyard),
  vehicle: Type.Optional(NewVehicle),
});
export type RoleRegistration = Static<typeof RoleRegistration>;

export const RoleGrant = Type.Object({
  role: RoleName,
  district: Type.Optional(District),
});
export type RoleGrant = Static<typeof RoleGrant>;

export const RoleDocument = Type.Object({
  id: Id,
  userId: Id,
  kind: DocumentKind,
  number: Type.String(),
  fileUrl: Nullable(FileUrl),
  verified: Type.Boolean(),
});
export type RoleDocument = Static<typeof RoleDocument>;

/** GET /users/{id}, for officers and the user. Each list is its first page. */
export const UserDetail = Type.Object({
  ...User.properties,
  documents: Type.Array(RoleDocument),
  leases: Type.Array(Lease),
  stockyards: Type.Array(Stockyard),
  vehicles: Type.Array(Vehicle),
  version: Type.String({ description: 'Changes with what is under review.' }),
  /** What the caller may do to this user. */
  actions: Type.Array(
    OneOf(['approve', 'reject', 'suspend', 'reinstate', 'role', 'reset_code'])
  ),
});
export type UserDetail = Static<typeof UserDetail>;
export type UserAction = UserDetail['actions'][number];

/** POST /users/{id}/approve: the version that the officer read. */
export const UserSeen = Type.Partial(Type.Pick(UserDetail, ['version']));
export type UserSeen = Static<typeof UserSeen>;

export const UserQuery = ListQuery({
  /** Part of a name or of a mobile number. */
  q: Text(60),
  role: RoleName,
  status: Status,
  district: District,
  /** Only registrations that wait for a decision. */
  awaiting: Type.Boolean(),
});
export type UserQuery = Static<typeof UserQuery>;

/** GET /receivers?q= and GET /vehicles/search?q= */
export const Search = Type.Object({ q: Text(60) });

/** The little that an issuer is told about a possible receiver. */
export const Receiver = Type.Object({
  id: Id,
  name: Type.String(),
  role: RoleName,
  district: District,
  /** Tells namesakes apart. */
  mobileEnd: Type.String({ description: 'The last four digits.' }),
});
export type Receiver = Static<typeof Receiver>;
