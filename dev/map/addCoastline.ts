import L from 'leaflet';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import landUrl from 'world-atlas/land-10m.json?url';

const LAND_STYLE = { color: '#E6D8AE', weight: 1.5, fillColor: '#F7F4EC', fillOpacity: 1 };

let landRings: Promise<L.LatLngTuple[][]> | undefined;

/** Keeps a ring continuous across the antimeridian, where it would otherwise span the world. */
function unwrapRing(ring: number[][]): L.LatLngTuple[] {
  let previousLng = ring[0][0];
  return ring.map(([lng, lat]) => {
    previousLng = lng + 360 * Math.round((previousLng - lng) / 360);
    return [lat, previousLng];
  });
}

async function loadLandRings(): Promise<L.LatLngTuple[][]> {
  const topology: Topology<{ land: GeometryCollection }> = await (await fetch(landUrl)).json();
  return feature(topology, topology.objects.land)
    .features.flatMap(({ geometry }) =>
      geometry.type === 'MultiPolygon' ? geometry.coordinates.flat() : [],
    )
    .map(unwrapRing)
    .map(ring => {
      // Eurasia starts at the antimeridian, so unwrapping can move it a whole world to the west.
      const isShifted = ring.some(([, lng]) => lng < -360);
      return isShifted ? ring.map(([lat, lng]): L.LatLngTuple => [lat, lng + 360]) : ring;
    });
}

/** Draws Natural Earth's 1:10 million land, whose coast can be a kilometre or two off. */
export async function addCoastline(layer: L.LayerGroup): Promise<void> {
  landRings ??= loadLandRings();
  layer.addLayer(L.polygon(await landRings, { ...LAND_STYLE, interactive: false }));
}
