export const place = {
  coordinatesLabel: '{{lat}}° {{latSide}}, {{lng}}° {{lngSide}}',
  sides: { north: 'N', south: 'S', east: 'E', west: 'W' },
};
