import { View, type ViewProps } from 'react-native';
import type { Language } from '../../features/values';
import { FLOW } from './direction';

/** A view whose children run as `language` does, whatever the app's language is. */
export function Directed({ language, style, ...rest }: ViewProps & { language: Language }) {
  return <View {...rest} {...FLOW[language].props} style={[FLOW[language].style, style]} />;
}
