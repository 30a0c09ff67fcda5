export { steeredAudio as audioStandIns } from './steeredAudio';
