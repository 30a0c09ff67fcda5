import { CourseScreen } from '../../screens/learn/CourseScreen';
import { LearnScreen } from '../../screens/learn/LearnScreen';
import { LessonScreen } from '../../screens/learn/LessonScreen';
import type { ScreenMap } from '../screenMap';

export const LEARN_SCREENS: ScreenMap = {
  '/learn': { tab: 'worship', screen: () => LearnScreen },
  '/learn/:course': { tab: 'worship', screen: () => CourseScreen },
  '/learn/:course/:lesson': { tab: 'worship', screen: () => LessonScreen },
};
