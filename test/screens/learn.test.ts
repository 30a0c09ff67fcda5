import { act, fireEvent, screen } from '@testing-library/react-native';
import { loadCourses } from '../../src/services/content/courses';
import { finishLesson } from '../../src/services/records/lessonRecords';
import { renderApp } from '../support/renderApp';

test('the last lesson ends the courses, but only once it has been saved', async () => {
  const { content, database } = await renderApp('/learn/character/5');
  const courses = await act(() => loadCourses(content));
  const others = courses.flatMap(course => course.lessons).slice(0, -1);
  await act(() =>
    database.write(async records => {
      for (const { id } of others) await finishLesson(records, id, 0);
    }),
  );
  const press = async name => {
    const button = await screen.findByText(name);
    await act(async () => fireEvent.press(button));
  };

  jest.spyOn(database, 'write').mockRejectedValueOnce(new Error('The disk is full'));
  await press('Finish lesson');
  await screen.findByText('Not saved');
  expect(screen.queryByText('Course finished')).toBeNull();

  await press('OK');
  await press('Finish lesson');
  expect(await screen.findByText('You have finished every course')).toBeOnTheScreen();
});
