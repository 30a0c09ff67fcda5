import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { askToConfirm } from '../store/dialogStore';

/** Holds Back while there is something unsaved, until the user agrees to lose it. */
export function useLeaveQuestion(
  isUnsaved: boolean,
  question: { title: string; message: string; action: string },
): void {
  const navigation = useNavigation();
  usePreventRemove(isUnsaved, async ({ data }) => {
    if (await askToConfirm({ tone: 'danger', ...question })) navigation.dispatch(data.action);
  });
}
