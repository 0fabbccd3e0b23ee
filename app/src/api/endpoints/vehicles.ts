import type { Page } from '@mining-permits/contract/schemas/common';
import type {
  NewVehicle,
  Vehicle,
  VehicleMove,
  VehicleQuery,
  VehicleSeen,
} from '@mining-permits/contract/schemas/vehicles';
import { api } from '../client';

export type VehicleDecision =
  | ({ act: 'check' } & VehicleSeen)
  | { act: 'block' | 'unblock'; reason: string }
  | ({ act: 'move' } & VehicleMove);

const at = (id: string): string => `/vehicles/${encodeURIComponent(id)}`;

export const vehiclesApi = {
  list: (query: VehicleQuery) => api.get<Page<Vehicle>>('/vehicles', query),
  one: (id: string) => api.get<Vehicle>(at(id)),
  /** Adds a vehicle or, given its id, changes it. */
  save: (id: string | undefined, body: NewVehicle, key: string) =>
    api.post<Vehicle>(id ? at(id) : '/vehicles', body, key),
  decide: (id: string, { act, ...body }: VehicleDecision, key: string) =>
    api.post<Vehicle>(`${at(id)}/${act}`, body, key),
};
