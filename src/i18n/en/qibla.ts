export const qibla = {
  from: 'From {{name}}',
  changePlace: 'Change the place',
  dial: 'The qibla is {{bearing}} degrees from true north, to the {{wind}}',
  degrees: '{{value}}°',
  letters: { n: 'N', e: 'E', s: 'S', w: 'W' },
  winds: {
    n: 'north',
    ne: 'north-east',
    e: 'east',
    se: 'south-east',
    s: 'south',
    sw: 'south-west',
    w: 'west',
    nw: 'north-west',
  },
  guidance: {
    aligned: 'You are facing the qibla',
    slightlyLeft: 'Turn a little to the left',
    slightlyRight: 'Turn a little to the right',
    left: 'Turn to the left',
    right: 'Turn to the right',
    behind: 'Turn around',
  },
  starting: 'Reading the compass…',
  northUp: 'North is at the top of the dial',
  distance: 'Distance to the Kaaba',
  kilometres: '{{value}} km',
  bearing:
    'The bearing is measured clockwise from true north. On a magnetic compass it reads {{magnetic}}°.',
  tip: 'Hold the device flat, away from metal and magnetic covers, and turn until the Kaaba meets the pointer.',
  unreliable: {
    title: 'The compass needs calibrating',
    message:
      'Step away from metal and magnets, then sweep the device through a figure of eight a few times.',
  },
  missing: {
    title: 'This device has no compass sensor',
    message:
      'The dial cannot turn. Point the top of the device north, and the Kaaba on the dial shows the qibla.',
  },
  silent: {
    title: 'The compass gives no reading',
    message:
      'Sweep the device through a figure of eight, and allow motion sensors if you are asked.',
  },
  oldModel:
    'This version’s map of the Earth’s magnetism is past its date, so true north is an estimate. Update Munis for the new one.',
  near: 'This close to Makkah, the qibla differs across a town. For the exact direction, enter the coordinates of where you stand.',
  exactPlace: 'Set my exact place',
  atKaaba: {
    title: 'You are at the Sacred Mosque',
    message:
      'Face the Kaaba itself. If you are elsewhere in Makkah, set your exact place to see its direction.',
  },
};
