/** The state's towns, the largest first. */
declare const rows: [name: string, hi: string, lng: number, lat: number][];
export default rows;
