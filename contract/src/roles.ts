/** Active as soon as they register. */
export const PUBLIC_ROLES = ['citizen', 'farmer'] as const;
/** Hold stock, issue permits and sell. */
export const SELLERS = ['lessee', 'stockist'] as const;
/** Pending until the directorate approves them. */
export const TRADE_ROLES = ['department', ...SELLERS, 'transporter'] as const;
/** The roles that a user may ask for. */
export const SELF_ROLES = [...PUBLIC_ROLES, ...TRADE_ROLES] as const;
export const DIRECTORATE = [
  'directorate_officer',
  'directorate_admin',
] as const;
/** Granted only by an admin. */
export const OFFICERS = ['district_officer', ...DIRECTORATE] as const;
/** May be named as a permit's receiver, order or no order. */
export const RECEIVERS = [...SELLERS, 'department'] as const;

/** Order from the marketplace. */
export const BUYERS = [...PUBLIC_ROLES, 'department'] as const;
/** Buy or sell, and so may have loads to confirm. */
export const TRADERS = [...BUYERS, ...SELLERS] as const;
/** Have orders to follow: their own or, for the directorate, all. */
export const ORDER_ROLES = [...SELF_ROLES, ...DIRECTORATE] as const;

export const ROLES = [...SELF_ROLES, ...OFFICERS] as const;
export type Role = (typeof ROLES)[number];

export const hasRole = (
  user: { role: Role | null },
  roles: readonly Role[]
): boolean => user.role !== null && roles.includes(user.role);
