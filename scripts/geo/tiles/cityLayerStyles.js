// In drawing order. A layer with `widthsPx`, one for each zoom level, strokes lines; the others fill polygons.
export const CITY_LAYER_STYLES = [
  { color: 'land', tags: { place: /^islet$/, man_made: /^(pier|breakwater)$/ } },
  { color: 'land', tags: { man_made: /^(pier|breakwater)$/ }, widthsPx: [1, 2, 3, 6, 12] },
  {
    color: 'park',
    tags: {
      leisure: /^(park|garden|golf_course|pitch|stadium|recreation_ground)$/,
      landuse: /^(grass|recreation_ground|forest|meadow|cemetery)$/,
    },
  },
  { color: 'sand', tags: { natural: /^(beach|sand)$/ } },
  { color: 'water', tags: { natural: /^water$/, waterway: /^riverbank$/ } },
  { color: 'water', tags: { waterway: /^(river|stream|canal)$/ }, widthsPx: [1.5, 2, 3, 5, 9] },
  { color: 'building', tags: { building: /./ }, minZoom: 14 },
  { color: 'path', tags: { railway: /^rail$/ }, widthsPx: [0, 1, 1.5, 2, 2.5] },
  { color: 'minorRoad', tags: { highway: /^(footway|path|steps|cycleway)$/ }, widthsPx: [0, 0, 0, 1.2, 2] },
  { color: 'minorRoad', tags: { highway: /^(service|track)$/ }, widthsPx: [0, 0, 1.2, 2.5, 5] },
  {
    color: 'minorRoad',
    tags: { highway: /^(residential|unclassified|living_street|pedestrian)$/ },
    widthsPx: [0.7, 1.4, 3, 6, 10],
    minLabelZoom: 15,
  },
  { color: 'majorRoad', tags: { highway: /^tertiary/ }, widthsPx: [1, 2, 4, 7, 12], minLabelZoom: 15 },
  { color: 'majorRoad', tags: { highway: /^secondary/ }, widthsPx: [1.8, 3, 5.5, 9, 15], minLabelZoom: 14 },
  {
    color: 'highway',
    tags: { highway: /^(primary|trunk|motorway)/ },
    widthsPx: [2.4, 3.6, 6, 10, 16],
    minLabelZoom: 14,
  },
];
