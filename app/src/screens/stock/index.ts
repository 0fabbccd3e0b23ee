export { AddStockScreen, AdjustStockScreen } from './EntryScreens';
export { StockScreen } from './StockScreen';
