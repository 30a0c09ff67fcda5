import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { askToConfirm } from '../store/dialogStore';

/** Holds Back while something is unsaved, until `settle` finds it saved or the user lets it go. */
export function useLeaveQuestion(
  isUnsaved: boolean,
  question: { title: string; message: string; action: string },
  settle: () => boolean | Promise<boolean> = () => false,
): void {
  const navigation = useNavigation();
  usePreventRemove(isUnsaved, async ({ data }) => {
    const mayLeave = (await settle()) || (await askToConfirm({ tone: 'danger', ...question }));
    if (mayLeave) navigation.dispatch(data.action);
  });
}
