export const place = {
  title: 'Your place',
  present: 'Now in use',
  coordinatesLabel: '{{latitude}}° {{latSide}}, {{longitude}}° {{lngSide}}',
  sides: { north: 'N', south: 'S', east: 'E', west: 'W' },
  aboveSea: '{{metres}} m above sea level',
  belowSea: '{{metres}} m below sea level',
  locate: 'Use my location',
  locating: 'Finding your location…',
  problems: {
    denied:
      'Munis has no permission to use your location. Search for your city or enter coordinates.',
    unavailable:
      'Your location could not be found. Check that location is turned on, or search for your city.',
  },
  findBy: 'Find a place by',
  ways: { city: 'City', coordinates: 'Coordinates' },
  search: 'Search for a city',
  suggestions: 'In your time zone',
  area: '{{region}}, {{country}}',
  notFound: {
    title: 'No such city',
    message: 'Try another spelling or the nearest town. For a village, enter its coordinates.',
  },
  coordinates: 'Latitude and longitude',
  coordinatesHint: 'Type them, or paste them or a link from a map.',
  coordinateProblems: {
    unreadable: 'These are not coordinates. Enter the latitude, then the longitude: 21.42, 39.83.',
    incomplete: 'This reads as one number. Enter the latitude, a space, then the longitude.',
    ambiguous:
      'It is unclear where the latitude ends. Use decimal points, or add N or S, and E or W.',
    latitude: 'A latitude is at most 90° north or south. Are the two numbers swapped?',
    longitude: 'A longitude is at most 180° east or west.',
    link: 'This link holds no coordinates. Open it in your maps app and copy them from the pin.',
  },
  noTownNear: 'No town nearby',
  zone: 'Time zone',
  zoneSearch: 'Search by city or zone',
  elevation: 'Elevation in metres',
  elevationHint: 'Some authorities allow for it at sunrise and Maghrib.',
  use: 'Use this place',
  moved: 'Times are now for {{name}}',
  movedWithMethod: 'Times are now for {{name}}. Method: {{method}}',
  travel: {
    title: 'Have you travelled?',
    message:
      'This device’s time zone is now {{zone}}. Prayer times, alerts and the qibla are still for {{name}}.',
    choose: 'Update my place',
  },
};
