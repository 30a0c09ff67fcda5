export const audio = {
  surah: 'Surah {{name}}',
  liveRadio: 'Live radio',
  reciter: 'Reciter',
  styles: { murattal: 'Murattal', mujawwad: 'Mujawwad', muallim: 'Teaching' },
};
