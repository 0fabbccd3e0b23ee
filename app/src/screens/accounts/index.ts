export { ApprovalsScreen } from './ApprovalsScreen';
export { AuditScreen } from './AuditScreen';
export { RoleRegistrationScreen } from './forms/RoleRegistrationScreen';
export { ChangeSiteScreen, NewSiteScreen } from './forms/SiteFormScreens';
export {
  EditVehicleScreen,
  VehicleFormScreen,
} from './forms/VehicleFormScreens';
export { SiteScreen } from './sites/SiteScreen';
export { SitesScreen } from './sites/SitesScreen';
export { UserScreen } from './users/UserScreen';
export { UsersScreen } from './users/UsersScreen';
export { MoveVehicleScreen } from './vehicles/MoveVehicleScreen';
export { VehicleScreen } from './vehicles/VehicleScreen';
export { VehiclesScreen } from './vehicles/VehiclesScreen';
