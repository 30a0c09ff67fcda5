export const today = {
  peace: 'Assalamu',
  uponYou: 'alaikum',
  changePlace: '{{place}}: change place',
};
