import { test } from 'vitest';
import { seedList } from './review-support';
import { expectAccessible, testCollege, testPhone } from './support/fixtures';

// The other screens and sheets are checked by the tests of their features.
test("the review list's sheet, note and single steps are accessible", async () => {
  const server = await testCollege();
  const course = await server.addCourse({ classes: [{ title: 'Trees', questions: 1 }] });
  const { id, questions } = (await server.classContent(course.disciplines[0]!.classes[0]!.id))!;
  const student = await server.addStudent();
  await seedList(server, student, [
    { kind: 'class', refId: id, daysAgo: 1 },
    { kind: 'question', refId: questions[0]!.id },
  ]);
  const phone = await testPhone(server);
  const { button, shown } = phone;
  await phone.signIn(student);
  await phone.openTab('Review');

  await button('Options for Trees').click();
  await shown('Mark reviewed');
  await expectAccessible(phone, 'review-sheet');
  await button('Add a note').click();
  await shown('What to remember');
  await expectAccessible(phone, 'review-note');
  await button('Close').click();

  await button(/^Question 1 of Trees/).click();
  await button('Submit answer').waitFor();
  await expectAccessible(phone, 'review-question');
  await button('Back').click();
  await button('Start review').click();
  await button('Open class').waitFor();
  await expectAccessible(phone, 'review-class');
});
