import { OFFICERS, SELLERS } from '@mining-permits/contract/roles';
import { Search } from '@mining-permits/contract/schemas/accounts';
import {
  IdParams,
  PageOf,
  Reason,
} from '@mining-permits/contract/schemas/common';
import {
  NewVehicle,
  Vehicle,
  VehicleChange,
  VehicleMatch,
  VehicleMove,
  VehicleQuery,
  VehicleSeen,
} from '@mining-permits/contract/schemas/vehicles';
import type { Area } from '../http/api';
import {
  addVehicle,
  changeVehicle,
  checkVehicle,
  moveVehicle,
  updateVehicle,
} from './changes';
import { findVehicles, listVehicles, visibleVehicle } from './queries';

const anyUser = { access: 'user' } as const;
const owners = { access: ['transporter'] } as const;
const officers = { access: OFFICERS };
const onVehicle = { params: IdParams, response: { 200: Vehicle } };

export const vehiclesArea: Area = {
  routes(api) {
    api.get(
      '/vehicles',
      {
        config: anyUser,
        schema: {
          summary: "List the caller's vehicles; for officers, all",
          querystring: VehicleQuery,
          response: { 200: PageOf(Vehicle) },
        },
      },
      request => listVehicles(request.context(), request.query)
    );

    api.get(
      '/vehicles/search',
      {
        config: { access: SELLERS },
        schema: {
          summary: 'Find a vehicle by any part of its plate',
          querystring: Search,
          response: { 200: PageOf(VehicleMatch) },
        },
      },
      request => findVehicles(request.context(), request.query.q)
    );

    api.get(
      '/vehicles/:id',
      { config: anyUser, schema: { summary: 'Open a vehicle', ...onVehicle } },
      request => visibleVehicle(request.context(), request.params.id)
    );

    api.post(
      '/vehicles',
      {
        config: owners,
        schema: {
          summary: 'Register a vehicle',
          body: NewVehicle,
          response: { 200: Vehicle },
        },
      },
      request =>
        request.write('audit.vehicle_added', context =>
          addVehicle(context, request.body)
        )
    );

    api.post(
      '/vehicles/:id',
      {
        config: owners,
        schema: {
          summary: "Change a vehicle's details",
          body: VehicleChange,
          ...onVehicle,
        },
      },
      request =>
        request.write('audit.vehicle_changed', context =>
          changeVehicle(context, request.params.id, request.body)
        )
    );

    api.post(
      '/vehicles/:id/check',
      {
        config: officers,
        schema: {
          summary: 'Record that the details, as they were seen, match the RC',
          body: VehicleSeen,
          ...onVehicle,
        },
      },
      request =>
        request.write('audit.vehicle_checked', context =>
          checkVehicle(context, request.params.id, request.body)
        )
    );

    api.post(
      '/vehicles/:id/block',
      {
        config: officers,
        schema: {
          summary: 'Block a vehicle from new permits',
          body: Reason,
          ...onVehicle,
        },
      },
      request =>
        request.write('audit.vehicle_blocked', context =>
          updateVehicle(context, request.params.id, () => ({
            blockReason: request.body.reason,
          }))
        )
    );

    api.post(
      '/vehicles/:id/unblock',
      {
        config: officers,
        schema: { summary: 'Unblock a vehicle', body: Reason, ...onVehicle },
      },
      request =>
        request.write('audit.vehicle_unblocked', context =>
          updateVehicle(context, request.params.id, () => ({
            blockReason: null,
          }))
        )
    );

    api.post(
      '/vehicles/:id/move',
      {
        config: officers,
        schema: {
          summary: 'Move a vehicle to its true owner',
          body: VehicleMove,
          ...onVehicle,
        },
      },
      request =>
        request.write('audit.vehicle_moved', context =>
          moveVehicle(context, request.params.id, request.body.transporterId)
        )
    );
  },
};
