import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type ParamListBase,
} from '@react-navigation/native';

type Params = Partial<Record<string, string>>;

const NONE: Params = {};

/** The path's parameters and its query. They come from links, so check them before use. */
export const useParams = (): Params => (useRoute().params as Params | undefined) ?? NONE;

/** Changes this screen's parameters, and the browser's address with them. */
export const useSetParams = (): ((params: Params) => void) =>
  useNavigation<NavigationProp<ParamListBase>>().setParams;
