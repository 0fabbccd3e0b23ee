export { ApplicationDetailScreen } from './detail/ApplicationDetailScreen';
export { ComplaintDetailScreen } from './detail/ComplaintDetailScreen';
export { ApplicationsScreen, ComplaintsScreen } from './FilingLists';
export { ComplaintForm } from './forms/ComplaintForm';
export { DesiltingForm } from './forms/DesiltingForm';
export { LeaseQueryForm } from './forms/LeaseQueryForm';
export { RenewalForm } from './forms/RenewalForm';
export { ServicesScreen } from './ServicesScreen';
