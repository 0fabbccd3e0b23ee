export { PermitDetailScreen } from './detail/PermitDetailScreen';
export { IssuePermitScreen } from './issue/IssuePermitScreen';
export { PermitsScreen } from './PermitsScreen';
export { RecentPermits } from './RecentPermits';
