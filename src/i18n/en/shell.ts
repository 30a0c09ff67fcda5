export const shell = { tasbih: 'Tasbih', duas: 'Du’as', audio: 'Listen' };
