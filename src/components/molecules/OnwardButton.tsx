import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { Button } from '../atoms/Button';
import type { Action } from './Notice';

/** The gold button that leads on to what comes next. */
export function OnwardButton(action: Action) {
  return <Button kind="gold" icon={ArrowRight} mirrors {...action} />;
}
