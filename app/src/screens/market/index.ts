export { JobsScreen } from './JobsScreen';
export { MarketScreen } from './MarketScreen';
export { MyOffersScreen } from './MyOffersScreen';
export { OfferDetailScreen } from './OfferDetailScreen';
export { EditOfferScreen, NewOfferScreen } from './OfferFormScreens';
export { OrderDetailScreen } from './OrderDetailScreen';
export { OrdersScreen, RecentOrders } from './OrdersScreen';
export { PlaceOrderScreen } from './PlaceOrderScreen';
