export const toKg = (tonnes: number): number => Math.round(tonnes * 1000);
export const toTonnes = (kg: number): number => kg / 1000;
export const toPaise = (rupees: number): number => Math.round(rupees * 100);
export const toRupees = (paise: number): number => paise / 100;

export const hasAtMostDecimals = (value: number, places: number): boolean =>
  Number(value.toFixed(places)) === value;

/** The price of a load, rounded half up to the paisa. */
export const amountPaise = (kg: number, paisePerTonne: number): number =>
  Number((BigInt(kg) * BigInt(paisePerTonne) + 500n) / 1000n);

const upToThreeDecimals = new Intl.NumberFormat('en-IN', {
  maximumFractionDigits: 3,
});
const twoDecimals = new Intl.NumberFormat('en-IN', {
  minimumFractionDigits: 2,
  maximumFractionDigits: 2,
});

/** With Indian grouping and no unit: "1,25,000.5". */
export const formatNumber = (value: number): string =>
  upToThreeDecimals.format(value);

/** "₹4,000" or "₹1,25,000.50". */
export const formatRupees = (rupees: number): string =>
  `₹${Number.isInteger(rupees) ? formatNumber(rupees) : twoDecimals.format(rupees)}`;
