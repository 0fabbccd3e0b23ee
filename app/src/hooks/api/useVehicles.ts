import type {
  NewVehicle,
  Vehicle,
  VehicleQuery,
} from '@mining-permits/contract/schemas/vehicles';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  type VehicleDecision,
  vehiclesApi,
} from '../../api/endpoints/vehicles';
import { type PagedList, usePagedList } from './usePagedList';
import { useWrite, type Write } from './useWrite';

const invalidates = [['vehicles'], ['users'], ['audit']];

export const useVehicles = (query: VehicleQuery): PagedList<Vehicle> =>
  usePagedList({
    queryKey: ['vehicles', 'list', query],
    fetchPage: cursor => vehiclesApi.list({ ...query, cursor }),
  });

export const useVehicle = (id: string): UseQueryResult<Vehicle> =>
  useQuery({ queryKey: ['vehicles', id], queryFn: () => vehiclesApi.one(id) });

export const useVehicleSave = (
  id: string | undefined,
  draft: string
): Write<NewVehicle, Vehicle> =>
  useWrite({
    send: (body: NewVehicle, key) => vehiclesApi.save(id, body, key),
    invalidates,
    draft,
  });

export const useVehicleDecision = (
  id: string
): Write<VehicleDecision, Vehicle> =>
  useWrite({
    send: (decision: VehicleDecision, key) =>
      vehiclesApi.decide(id, decision, key),
    invalidates,
  });
