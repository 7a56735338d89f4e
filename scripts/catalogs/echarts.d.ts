// echarts 4 ships no types. This declares the one function that the catalog generator calls.
declare module 'echarts' {
  type Position = [lng: number, lat: number];

  interface Region {
    name: string;
    center: Position;
    geometries: { exterior: Position[]; interiors?: Position[][] }[];
  }

  export function parseGeoJSON(compressedGeoJson: unknown): Region[];
}
